import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Spinner } from '@/components/ui/Spinner';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { useSessionStore, useVolumeStore } from '@/hooks/stores/coreStores';
import { getOpenSession } from '@/lib/session/session';
import { colors, sizes, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export function VolumeControl({ disabled }: { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmedVolume = useSessionStore(
    ({ session }) => getOpenSession(session)?.robotState.volume,
  );
  const pendingVolume = useVolumeStore((state) => state.pendingVolume);
  const setVolume = useVolumeStore((state) => state.setVolume);
  const [draggedVolume, setDraggedVolume] = useState<number>();
  const volume = draggedVolume ?? pendingVolume ?? confirmedVolume;

  function commitVolume(releasedVolume: number): void {
    void setVolume(releasedVolume);
    setDraggedVolume(undefined);
  }

  if (volume === undefined) return <View style={styles.control} />;

  return (
    <View style={styles.control}>
      <View style={styles.icon}>
        {pendingVolume === undefined ? (
          <PixelIcon name="volume" color={colors.primaryText} />
        ) : (
          <Spinner color={colors.primaryText} />
        )}
      </View>
      <ValueSlider
        label={t('remote.volume')}
        appearance="shell"
        value={volume}
        min={0}
        max={100}
        disabled={disabled}
        onChange={setDraggedVolume}
        onCommit={commitVolume}
        onCancel={() => setDraggedVolume(undefined)}
        style={styles.slider}
      />
      <PixelText size="large" color={colors.primaryText} style={styles.value}>
        {volume}
      </PixelText>
    </View>
  );
}

const useStyles = createScaledStyles({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { width: sizes.icon, alignItems: 'center' },
  slider: { flex: 1 },
  value: { width: 28, textAlign: 'center' },
});
