import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { PostureButton } from './PostureButton';
import { ShellCaption } from './ShellCaption';

export function FaceControls(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonProps = { variant: 'primary', style: styles.button } as const;
  return (
    <View style={styles.controls}>
      <ShellCaption>{t('remote.face')}</ShellCaption>
      <View style={styles.cross}>
        <PostureButton moveName="faceUp" icon="chevronUp" {...buttonProps} />
        <View style={styles.row}>
          <PostureButton moveName="faceLeft" icon="chevronLeft" {...buttonProps} />
          <PostureButton moveName="faceCenter" icon="crosshair" {...buttonProps} />
          <PostureButton moveName="faceRight" icon="chevronRight" {...buttonProps} />
        </View>
        <PostureButton moveName="faceDown" icon="chevronDown" {...buttonProps} />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  controls: { gap: spacing.xxs },
  cross: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
