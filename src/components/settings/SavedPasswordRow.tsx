import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdButton } from '@/components/ui/LcdButton';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useSavedPasswords } from '@/hooks/useSavedPasswords';

/** Absent while the phone stores no robot's password. */
export function SavedPasswordRow(): ReactNode {
  const { t } = useTranslation();
  const { ips, requestDeletion } = useSavedPasswords();
  if (ips.length === 0) return null;

  return (
    <SettingsRow title={t('connect.savedPasswords.title')} description={ips.join(', ')}>
      <LcdButton label={t('connect.savedPasswords.forget')} onPress={requestDeletion} />
    </SettingsRow>
  );
}
