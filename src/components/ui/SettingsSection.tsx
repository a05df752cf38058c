import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { LcdTitleBar } from './LcdTitleBar';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

/** A title bar and its rows. */
export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <LcdTitleBar title={title} />
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createScaledStyles({
  section: { flexGrow: 1, overflow: 'hidden' },
  // Clips the separator of the last row.
  rows: { flexGrow: 1, marginBottom: -sizes.lcdLineWidth },
});
