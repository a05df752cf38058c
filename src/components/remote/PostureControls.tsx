import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsoleButton, type ConsoleButtonProps } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { usePostureStore } from '@/hooks/stores/coreStores';
import type { PostureMoveName } from '@/lib/motion/postureMoves';
import { colors } from '@/theme';

interface PostureControlsProps {
  buttonSize: number;
  disabled: boolean;
}

export function FaceControls({ buttonSize, disabled }: PostureControlsProps): ReactNode {
  const { t } = useTranslation();
  const movePosture = usePostureStore((state) => state.movePosture);
  const isCenterPending = usePostureStore((state) => state.pendingMoveName === 'faceCenter');
  const buttonProps = { disabled, style: { width: buttonSize, height: buttonSize } };
  return (
    <View style={styles.face}>
      <PixelText size="small" color={colors.primaryText} style={styles.caption}>
        {t('remote.face')}
      </PixelText>
      <StepButton stepName="faceUp" icon="chevronUp" {...buttonProps} />
      <View style={styles.faceRow}>
        <StepButton stepName="faceLeft" icon="chevronLeft" {...buttonProps} />
        <ConsoleButton
          aria-label={t('remote.faceCenter')}
          variant="primary"
          isPending={isCenterPending}
          onPress={() => movePosture('faceCenter')}
          {...buttonProps}
        >
          {!isCenterPending && <View style={styles.centerMarker} />}
        </ConsoleButton>
        <StepButton stepName="faceRight" icon="chevronRight" {...buttonProps} />
      </View>
      <StepButton stepName="faceDown" icon="chevronDown" {...buttonProps} />
    </View>
  );
}

export function WaistControls({ buttonSize, disabled }: PostureControlsProps): ReactNode {
  const { t } = useTranslation();
  const movePosture = usePostureStore((state) => state.movePosture);
  const isCenterPending = usePostureStore((state) => state.pendingMoveName === 'waistCenter');
  const buttonProps = { disabled, variant: 'secondary', style: { height: buttonSize } } as const;
  return (
    <View>
      <PixelText size="small" color={colors.primaryText} style={styles.caption}>
        {t('remote.waist')}
      </PixelText>
      <View style={styles.waistButtons}>
        <StepButton stepName="leanForward" label={t('remote.leanForward')} {...buttonProps} />
        <ConsoleButton
          aria-label={t('remote.waistCenter')}
          label={t('remote.center')}
          isPending={isCenterPending}
          onPress={() => movePosture('waistCenter')}
          {...buttonProps}
        />
        <StepButton stepName="leanBack" label={t('remote.leanBack')} {...buttonProps} />
      </View>
    </View>
  );
}

interface StepButtonProps extends Omit<ConsoleButtonProps, 'onPress'> {
  stepName: Exclude<PostureMoveName, 'stand'>;
}

/** Flashes with a warning colour and icon when its step reaches a joint limit. */
function StepButton({ stepName, ...buttonProps }: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const movePosture = usePostureStore((state) => state.movePosture);
  const isClamped = usePostureStore((state) => state.clampedMoveName === stepName);
  const isPending = usePostureStore((state) => state.pendingMoveName === stepName);
  const flashProps = {
    variant: 'warning',
    icon: 'alert',
    label: undefined,
    'aria-valuetext': t('remote.atLimit'),
  } as const;
  return (
    <ConsoleButton
      aria-label={t(`remote.${stepName}`)}
      variant="primary"
      isRepeatable
      onPress={() => movePosture(stepName)}
      {...buttonProps}
      {...(isPending && { isPending, label: undefined })}
      {...(isClamped && flashProps)}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 2, textAlign: 'center' },
  face: { alignItems: 'center' },
  faceRow: { flexDirection: 'row' },
  centerMarker: { width: 14, height: 14, backgroundColor: colors.buttonText },
  waistButtons: { gap: 3 },
});
