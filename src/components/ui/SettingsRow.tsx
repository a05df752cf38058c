import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles, useConsoleScale } from '@/theme/consoleScale';

import { PixelIcon } from './PixelIcon';
import { PixelText } from './PixelText';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  title: string;
  description?: string;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
  /** The row's controls. */
  children?: ReactNode;
}

export function SettingsRow({
  title,
  description,
  onPress,
  children,
}: SettingsRowProps): ReactNode {
  const styles = useStyles();
  const lineWidth = sizes.lcdLineWidth * useConsoleScale();

  function renderContent(isPressed: boolean): ReactNode {
    return (
      <View style={[styles.row, isPressed && styles.pressed]}>
        <View style={styles.text}>
          <PixelText size="large">{title}</PixelText>
          {description ? <PixelText size="small">{description}</PixelText> : null}
        </View>
        {children}
        {onPress && <PixelIcon name="chevronRight" />}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={description}
          onPress={onPress}
          style={styles.button}
        >
          {renderContent}
        </Touchable>
      ) : (
        renderContent(false)
      )}
      {/* iOS draws a dotted border only when all four sides have it. */}
      <Svg width="100%" height={lineWidth}>
        <Line
          x2="100%"
          y1={lineWidth / 2}
          y2={lineWidth / 2}
          stroke={colors.lcdMutedText}
          strokeWidth={lineWidth}
          strokeDasharray={[lineWidth, lineWidth]}
        />
      </Svg>
    </View>
  );
}

const useStyles = createScaledStyles({
  container: { flexGrow: 1 },
  button: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  pressed: { backgroundColor: colors.lcdButton },
  text: { flex: 1 },
});
