import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsList } from '@/components/settings/SettingsList';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { MaxFontScaleContext, SCROLLING_MAX_FONT_SCALE } from '@/theme/fontScale';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConsoleScreen header={<TitleHeader title={t('settings.title')} />}>
      <MaxFontScaleContext value={SCROLLING_MAX_FONT_SCALE}>
        <LcdPanel>
          <SettingsList />
        </LcdPanel>
      </MaxFontScaleContext>
    </ConsoleScreen>
  );
}
