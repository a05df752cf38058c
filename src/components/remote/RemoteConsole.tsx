import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SetButton } from '@/components/buttonSets/SetButton';
import { useHasCamera } from '@/hooks/useHasCamera';
import { usePadGestures } from '@/hooks/usePadGestures';
import { sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { DrivePad } from './DrivePad';
import { FaceControls } from './FaceControls';
import { LiveButton } from './LiveButton';
import { PostureButton } from './PostureButton';
import { RemoteDisplay } from './RemoteDisplay';
import { WaistControls } from './WaistControls';

export function RemoteConsole(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const gestures = usePadGestures();
  const hasCamera = useHasCamera();

  return (
    <View style={styles.console}>
      <View style={styles.column}>
        <FaceControls />
        <DrivePad side="left" gesture={gestures.left} />
      </View>
      <RemoteDisplay />
      <View style={styles.column}>
        <View style={styles.buttons}>
          <WaistControls />
          <View style={styles.buttonRow}>
            <PostureButton moveName="stand" label={t('remote.stand')} style={styles.rowButton} />
            {hasCamera && <LiveButton style={styles.rowButton} />}
          </View>
          <SetButton />
        </View>
        <DrivePad side="right" gesture={gestures.right} />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  console: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { width: 3 * sizes.touchTarget, justifyContent: 'space-between' },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 },
});
