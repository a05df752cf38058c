import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { Spinner } from '@/components/ui/Spinner';
import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const WARNING_BORDER_WIDTH = 4;

function useNoticeText(): string | undefined {
  const { t } = useTranslation();
  const status = useLiveStore((state) => state.status);
  const isPictureOld = useLiveStore((state) => state.isPictureOld);
  if (status === 'failed') return t(isPictureOld ? 'live.oldAfterFailure' : 'camera.unavailable');
  if (!isPictureOld) return undefined;
  return t(status === 'held' ? 'live.oldWhileDriving' : 'live.old');
}

/** Marks a picture that the operator must not steer by, and leaves it visible. */
export function LivePictureNotice(): ReactNode {
  const styles = useStyles();
  const text = useNoticeText();
  const hasFrame = useLiveStore((state) => state.frame !== undefined);
  useAnnouncement(text);

  if (text === undefined) {
    return (
      !hasFrame && (
        <View style={styles.loading}>
          <Spinner size={40} color={colors.lcdBackground} />
        </View>
      )
    );
  }

  return (
    <View style={styles.warning}>
      <View style={styles.label}>
        <PixelIcon name="alert" />
        <PixelText size="small" style={styles.text}>
          {text}
        </PixelText>
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  warning: {
    flex: 1,
    borderColor: colors.warning,
    borderWidth: WARNING_BORDER_WIDTH,
    borderTopWidth: 0,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.warning,
  },
  text: { flexShrink: 1 },
});
