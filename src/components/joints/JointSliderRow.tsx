import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Touchable } from '@/components/ui/Touchable';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';
import { JOINT_LIMITS, type JointName } from '@/lib/joints/jointLimits';
import { formatJointPosition } from '@/lib/joints/poseSummary';
import { colors, DISABLED_OPACITY, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';
import { useFontScale } from '@/theme/fontScale';

/**
 * A slider has fewer points than a joint has degrees, so a button at each end steps to the next
 * whole degree. Subscribes to its own joint only, so a drag does not render the other rows.
 */
export function JointSliderRow({ jointName }: { jointName: JointName }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const captionWidth = styles.caption.width * useFontScale();
  const position = useJointMapStore((state) => state.angles[jointName]);
  const setAngles = useJointMapStore((state) => state.setAngles);
  const setPosition = (value: number) => setAngles({ [jointName]: value });
  const { minDeg: min, maxDeg: max } = JOINT_LIMITS[jointName];
  const joint = t(`authoring.joints.${jointName}`);
  const valueText = formatJointPosition(jointName, position);
  return (
    <View style={styles.row}>
      <View style={[styles.caption, { width: captionWidth }]}>
        <PixelText size="small">{joint}</PixelText>
        <PixelText size="large">{valueText}</PixelText>
      </View>
      <StepButton
        label={t('authoring.jointMap.decrease', { joint })}
        icon="minus"
        limitText={formatJointPosition(jointName, min)}
        disabled={position <= min}
        onPress={() => setPosition(Math.ceil(position) - 1)}
      />
      <ValueSlider
        label={joint}
        value={position}
        valueText={valueText}
        min={min}
        max={max}
        onChange={setPosition}
        style={styles.slider}
      />
      <StepButton
        label={t('authoring.jointMap.increase', { joint })}
        icon="plus"
        limitText={formatJointPosition(jointName, max)}
        disabled={position >= max}
        onPress={() => setPosition(Math.floor(position) + 1)}
      />
    </View>
  );
}

interface StepButtonProps {
  label: string;
  icon: 'minus' | 'plus';
  /** The limit at this end of the slider. */
  limitText: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ label, icon, limitText, disabled, onPress }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const holdHandlers = useRepeatingPress(onPress, disabled);
  return (
    <Touchable
      aria-label={label}
      isRepeatable
      disabled={disabled}
      onPress={onPress}
      style={styles.stepButton}
      {...holdHandlers}
    >
      {(isPressed) => (
        <>
          <View style={[styles.stepFace, isPressed && styles.pressed, disabled && styles.disabled]}>
            <PixelIcon
              name={icon}
              size={18}
              color={isPressed ? colors.lcdBackground : colors.lcdText}
            />
          </View>
          <PixelText size="small" color={colors.lcdMutedText}>
            {limitText}
          </PixelText>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createScaledStyles({
  row: { flexGrow: 1, maxHeight: 72, flexDirection: 'row', alignItems: 'center' },
  // The margin keeps a finger on the end of the longest name off the button beside it.
  caption: { width: 98, marginRight: spacing.xl },
  slider: { flex: 1 },
  stepButton: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  stepFace: {
    width: 30,
    alignItems: 'center',
    backgroundColor: colors.lcdButton,
    borderColor: colors.lcdText,
    borderWidth: sizes.lcdLineWidth,
  },
  pressed: { backgroundColor: colors.lcdText },
  disabled: { opacity: DISABLED_OPACITY },
});
