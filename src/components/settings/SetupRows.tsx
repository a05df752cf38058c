import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useCurrentSetName } from '@/hooks/useCurrentSetName';
import { useUsedSlotCount } from '@/hooks/useUsedSlotCount';

export function SetupRows(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const currentSetName = useCurrentSetName();
  const usedSpeechCount = useUsedSlotCount('speech');
  const usedActionCount = useUsedSlotCount('action');
  return (
    <>
      <SettingsRow
        title={t('authoring.sets.title')}
        description={currentSetName}
        onPress={() => router.navigate('/button-sets')}
      />
      <SettingsRow
        title={t('settings.speechSetup')}
        description={t('settings.usedSlots', { usedCount: usedSpeechCount })}
        onPress={() => router.navigate('/speech-setup')}
      />
      <SettingsRow
        title={t('settings.actionSetup')}
        description={t('settings.usedSlots', { usedCount: usedActionCount })}
        onPress={() => router.navigate('/action-setup')}
      />
      <SettingsRow
        title={t('settings.jointMap')}
        description={t('settings.jointMapHint')}
        onPress={() => router.navigate('/joint-map')}
      />
    </>
  );
}
