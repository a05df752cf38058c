import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { computeBounds, createBodyShapes } from '@/lib/joints/drawing/bodyDrawing';
import { BODY_VIEWS } from '@/lib/joints/drawing/projection';
import type { JointGroupName } from '@/lib/joints/jointGroups';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

import { BodyDrawing } from './BodyDiagram';

/** The front and side views of the slider pose. */
export function BodyViews({ highlightedGroup }: { highlightedGroup: JointGroupName }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const angles = useJointMapStore((state) => state.angles);
  const drawings = BODY_VIEWS.map((view) => {
    const shapes = createBodyShapes(angles, view, highlightedGroup);
    return { view, shapes, bounds: computeBounds(shapes) };
  });
  return (
    <View style={styles.views}>
      {drawings.map(({ view, shapes, bounds }) => (
        // Sharing the width in proportion to the bounds gives both views the same scale.
        <View key={view} style={{ flex: bounds.width }}>
          <View style={styles.diagram}>
            <BodyDrawing shapes={shapes} bounds={bounds} highlightedGroup={highlightedGroup} />
          </View>
          <PixelText size="small" style={styles.caption}>
            {t(`authoring.jointMap.views.${view}`)}
          </PixelText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  // The proportions of two standing figures with their captions.
  views: { width: '100%', aspectRatio: 0.88, maxHeight: '100%', flexDirection: 'row' },
  diagram: { flex: 1 },
  caption: { marginVertical: spacing.xxs, textAlign: 'center' },
});
