import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdScrollView } from '@/components/ui/LcdScrollView';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useScreenClass } from '@/hooks/useScreenClass';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useHasLargeText } from '@/theme/fontScale';

import { AboutRows } from './AboutRows';
import { ConnectionRow } from './ConnectionRow';
import { PowerRows } from './PowerRows';
import { DrivingRows, LanguageRow } from './PreferenceRows';
import { SetupRows } from './SetupRows';

/** The four sections of Settings, in two columns, or in one when the text is large. */
export function SettingsList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasColumns = !useHasLargeText();
  // On a phone, stretching the shorter column would push its rows out of view.
  const alignItems = useScreenClass() === 'tablet' ? 'stretch' : 'flex-start';
  return (
    <LcdScrollView contentContainerStyle={hasColumns && [styles.columns, { alignItems }]}>
      <View style={hasColumns && styles.leftColumn}>
        <SettingsSection title={t('settingsSections.robot')}>
          <ConnectionRow />
          <PowerRows />
        </SettingsSection>
        <SettingsSection title={t('settingsSections.driving')}>
          <DrivingRows />
        </SettingsSection>
      </View>
      <View style={hasColumns && styles.rightColumn}>
        <SettingsSection title={t('settingsSections.buttons')}>
          <SetupRows />
        </SettingsSection>
        <SettingsSection title={t('settingsSections.app')}>
          <LanguageRow />
          <AboutRows />
        </SettingsSection>
      </View>
    </LcdScrollView>
  );
}

const useStyles = createScaledStyles({
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.xl },
  leftColumn: { flex: 5 },
  rightColumn: { flex: 4 },
});
