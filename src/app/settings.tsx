import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackupRows } from '@/components/backup/BackupRows';
import { ConnectionRow } from '@/components/settings/ConnectionRow';
import { PowerRows } from '@/components/settings/PowerRows';
import { PreferenceRows } from '@/components/settings/PreferenceRows';
import { SetupRows } from '@/components/settings/SetupRows';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelText } from '@/components/ui/PixelText';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConsoleScreen header={<TitleHeader title={t('settings.title')} />}>
      <LcdPanel>
        <ScrollView contentContainerStyle={styles.columns}>
          <View style={styles.robotColumn}>
            <PixelText role="heading" size="small">
              {t('settings.robotSection')}
            </PixelText>
            <ConnectionRow />
            <PowerRows />
            <PreferenceRows />
          </View>
          <View style={styles.buttonColumn}>
            <PixelText role="heading" size="small">
              {t('settings.buttonSection')}
            </PixelText>
            <SetupRows />
            <BackupRows />
          </View>
        </ScrollView>
      </LcdPanel>
    </ConsoleScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: 16, paddingHorizontal: 4 },
  robotColumn: { flex: 5 },
  buttonColumn: { flex: 3 },
});
