import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const INDICATOR_SIZE = 9;

export function LiveButton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const isOn = useLiveStore((state) => state.isOn);
  const toggleLive = useLiveStore((state) => (state.isOn ? state.stopLive : state.startLive));
  return (
    <ConsoleButton
      aria-label={t('live.button')}
      aria-selected={isOn}
      variant={isOn ? 'primary' : 'secondary'}
      disabled={!isConnected}
      onPress={toggleLive}
      style={style}
    >
      <View style={styles.content}>
        {isOn && <View style={styles.indicator} />}
        <PixelText color={colors.buttonText} allowFontScaling={false}>
          {t('live.button')}
        </PixelText>
      </View>
    </ConsoleButton>
  );
}

const useStyles = createScaledStyles({
  // The indicator and the Japanese label need part of the button's padding.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    backgroundColor: colors.buttonText,
    borderRadius: INDICATOR_SIZE / 2,
  },
});
