import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';
import type { SlotKind } from '@/lib/slots/buttons';
import { sizes } from '@/theme';

import { SlotPager, type SlotPageProps } from './SlotPager';
import { SlotStatusLabel } from './SlotStatusLabel';
import { SlotTabs } from './SlotTabs';

/** What an action page needs with 44-point targets. A shorter screen scrolls. */
const MIN_SETUP_HEIGHT = 300;

interface SetupScreenProps {
  kind: SlotKind;
  Page: ComponentType<SlotPageProps>;
  extraButton?: ReactNode;
  dialog?: ReactNode;
}

/** Everything that Speech Setup and Action Setup share: tabs, pager, buttons and the guard. */
export function SetupScreen({ kind, Page, extraButton, dialog }: SetupScreenProps): ReactNode {
  const { t } = useTranslation();
  const slot = useEditorStore(kind, (state) => state.slot);
  const clearSlot = useEditorStore(kind, (state) => state.clearSlot);
  const playDraft = useEditorStore(kind, (state) => state.playDraft);
  const saveDraft = useEditorStore(kind, (state) => state.saveDraft);
  const isConnected = useIsConnected();
  const playedButton = useEditorStore(kind, (state) => state.playedButton);
  const isPlaying = useIsPlaying(playedButton) && playedButton?.slot === slot;
  const status = useSlotStatus(kind, slot);
  useUnsavedEditGuard(kind);

  return (
    <ConsoleScreen header={<TitleHeader title={t(`settings.${kind}Setup`)} />} dialog={dialog}>
      <FormScrollView style={styles.form}>
        <LcdPanel contentStyle={styles.display}>
          <SlotTabs kind={kind} />
          <SlotPager kind={kind} Page={Page} />
        </LcdPanel>
        <ButtonColumn>
          <SlotStatusLabel kind={kind} slot={slot} status={status} />
          <ConsoleButton
            label={t('authoring.setup.clear')}
            disabled={status === 'empty'}
            onPress={clearSlot}
          />
          {extraButton}
          <ConsoleButton
            label={t(kind === 'speech' ? 'authoring.setup.test' : 'authoring.setup.play')}
            disabled={!isConnected}
            isPending={isPlaying}
            onPress={playDraft}
          />
          <ConsoleButton label={t('authoring.setup.save')} variant="primary" onPress={saveDraft} />
        </ButtonColumn>
      </FormScrollView>
    </ConsoleScreen>
  );
}

const styles = StyleSheet.create({
  form: { minHeight: MIN_SETUP_HEIGHT, flexDirection: 'row', gap: sizes.gap },
  display: { gap: 4 },
});
