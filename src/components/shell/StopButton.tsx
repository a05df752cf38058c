import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type TapGesture } from 'react-native-gesture-handler';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { IsGestureHeldContext } from '@/components/ui/Touchable';
import { useAppStores } from '@/hooks/useAppContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { getMonotonicTimeMs } from '@/lib/timers';
import { colors, fonts, sizes } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** A press that ends this soon after a contact belongs to it. */
const MAX_TAP_DURATION_MS = 500;

/** Stops on contact, even if the finger slides off or another finger is already on the screen. */
function createStopHandlers(stopRobot: () => void): { gesture: TapGesture; onPress: () => void } {
  let touchedAtMs = -Infinity;
  return {
    gesture: Gesture.Tap()
      .withTestId('tap-STOP')
      .runOnJS(true)
      .onBegin(() => {
        touchedAtMs = getMonotonicTimeMs();
        stopRobot();
      }),
    // Screen readers and keyboards press the button without a contact.
    onPress() {
      if (getMonotonicTimeMs() - touchedAtMs > MAX_TAP_DURATION_MS) stopRobot();
    },
  };
}

export function StopButton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const { motion } = useAppStores();
  const { gesture, onPress } = useMemo(() => createStopHandlers(motion.stopRobot), [motion]);

  return (
    <IsGestureHeldContext value={undefined}>
      <GestureDetector gesture={gesture}>
        <ConsoleButton
          aria-label={t('common.stop')}
          variant="stop"
          shape="square"
          disabled={!isConnected}
          onPress={onPress}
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

const useStyles = createScaledStyles({
  button: { width: sizes.stopButtonWidth },
  label: { fontFamily: fonts.display },
});
