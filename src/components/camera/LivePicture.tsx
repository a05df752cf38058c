import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLiveStore } from '@/hooks/stores/cameraStores';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import { LivePictureNotice } from './LivePictureNotice';
import { LookTargetMarker } from './LookTargetMarker';

export const PICTURE_ASPECT_RATIO = 4 / 3;
/** Without a limit, a finger that brushes across the picture would turn the head. */
const MAX_TAP_DISTANCE = 16;

/** Fills the width, and loses its top if the area is too low. The floor matters more for driving. */
export function LivePicture(): ReactNode {
  const { t } = useTranslation();
  const guard = useDoubleTapGuard();
  const lookAtPoint = useLiveStore((state) => state.lookAtPoint);
  const hasFrame = useLiveStore((state) => state.frame !== undefined);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const pictureHeight = area.width / PICTURE_ASPECT_RATIO;

  // A gesture reports its position, and on Android also works while the pads are held.
  const tap = Gesture.Tap()
    .withTestId('live-picture')
    .enabled(hasFrame && area.width > 0)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onBegin(({ absoluteX, absoluteY }) => guard.beginTouch({ x: absoluteX, y: absoluteY }))
    .onStart(({ x, y }) => {
      if (guard.isTouchIgnored()) return;
      void lookAtPoint({ x: x / area.width, y: 1 - (area.height - y) / pictureHeight });
    });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={t('live.picture')}
        aria-disabled={!hasFrame}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={styles.area}
      >
        <View style={[styles.picture, { height: pictureHeight }]}>
          <LiveFrameImage />
          <LookTargetMarker />
        </View>
        <LivePictureNotice />
      </View>
    </GestureDetector>
  );
}

/** The only component that renders for each frame. */
function LiveFrameImage(): ReactNode {
  const uri = useLiveStore((state) => state.frame?.uri);
  const handleFrameDisplay = useLiveStore((state) => state.handleFrameDisplay);
  const rejectFrame = useLiveStore((state) => state.rejectFrame);
  if (uri === undefined) return null;
  // Without a transition or a recycling key, the previous frame stays until this one is decoded.
  return (
    <Image
      testID="live-frame"
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      onDisplay={handleFrameDisplay}
      onError={rejectFrame}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
