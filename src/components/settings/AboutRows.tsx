import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PixelText } from '@/components/ui/PixelText';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAppServices } from '@/hooks/useAppContext';

import { version } from '../../../package.json';

export function AboutRows(): ReactNode {
  const { t } = useTranslation();
  const { sendsReports } = useAppServices().reporter;
  return (
    <>
      <SettingsRow title={t('about.version')}>
        <PixelText size="large">{version}</PixelText>
      </SettingsRow>
      <SettingsRow
        title={t('about.privacy')}
        description={t(sendsReports ? 'about.withCrashReports' : 'about.withoutCrashReports')}
      />
    </>
  );
}
