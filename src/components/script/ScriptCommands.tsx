import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useButtonSetStore, useScriptStore } from '@/hooks/stores/buttonSetStores';
import { getSetNameError } from '@/lib/slots/buttonSets';

/** The console buttons of Paste script. They are at the top, where no keyboard covers them. */
export function ScriptCommands({ hasButtons }: { hasButtons: boolean }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isEmpty = useScriptStore((state) => state.script === '');
  const hasValidName = useScriptStore((state) => !getSetNameError(state.setName, []));
  const addButtons = useScriptStore((state) => state.addButtons);
  const clearScript = useScriptStore((state) => state.clearScript);
  const isAdding = useButtonSetStore((state) => state.isAdding);

  async function addButtonsAndLeave(): Promise<void> {
    if (await addButtons()) router.dismissTo('/button-sets');
  }

  return (
    <View>
      <ButtonColumn>
        <ConsoleButton
          variant="primary"
          label={t('authoring.script.add')}
          disabled={!hasButtons || !hasValidName}
          isPending={isAdding}
          onPress={addButtonsAndLeave}
        />
        <ConsoleButton
          label={t('authoring.script.clear')}
          disabled={isEmpty}
          onPress={clearScript}
        />
      </ButtonColumn>
    </View>
  );
}
