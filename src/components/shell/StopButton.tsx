import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { useAppStore } from '@/hooks/useAppStore';
import { colors, fonts, sizes } from '@/theme';

export function StopButton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useAppStore('session', (state) => state.status === 'connected');
  const stopRobot = useAppStore('safety', (state) => state.stopRobot);
  return (
    <ConsoleButton
      aria-label={t('common.stop')}
      variant="stop"
      shape="square"
      disabled={!isConnected}
      // A finger stops the robot on contact, even if it slides off. Screen readers call onPress.
      onPressIn={stopRobot}
      onPress={stopRobot}
      style={[styles.button, style]}
    >
      <PixelText color={colors.buttonText} allowFontScaling={false} style={styles.label}>
        {t('common.stop')}
      </PixelText>
    </ConsoleButton>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.stopButtonWidth },
  label: { fontFamily: fonts.display },
});
