import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton } from '@/components/ui/ConsoleButton';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ConsoleButton
      aria-label={t('settings.open')}
      icon="settings"
      shape="square"
      onPress={() => router.navigate('/settings')}
    />
  );
}
