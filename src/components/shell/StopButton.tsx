import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { IsGestureHeldContext } from '@/components/ui/Touchable';
import { useSafetyStore } from '@/hooks/stores/coreStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { colors, fonts, sizes } from '@/theme';

export function StopButton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const stopRobot = useSafetyStore((state) => state.stopRobot);
  // Stops on contact, even if the finger slides off or another finger is already on the screen.
  const touch = Gesture.Tap().withTestId('tap-STOP').runOnJS(true).onBegin(stopRobot);
  return (
    <IsGestureHeldContext value={undefined}>
      <GestureDetector gesture={touch}>
        <ConsoleButton
          aria-label={t('common.stop')}
          variant="stop"
          shape="square"
          disabled={!isConnected}
          // Screen readers and keyboards press the button without a touch.
          onPress={stopRobot}
          style={[styles.button, style]}
        >
          <PixelText color={colors.buttonText} allowFontScaling={false} style={styles.label}>
            {t('common.stop')}
          </PixelText>
        </ConsoleButton>
      </GestureDetector>
    </IsGestureHeldContext>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.stopButtonWidth },
  label: { fontFamily: fonts.display },
});
