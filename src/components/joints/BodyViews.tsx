import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { computeBounds, createBodyShapes } from '@/lib/joints/drawing/bodyDrawing';
import { BODY_VIEWS } from '@/lib/joints/drawing/projection';
import type { JointGroupName } from '@/lib/joints/jointGroups';

import { BodyDrawing } from './BodyDiagram';

/** The front and side views of the slider pose. */
export function BodyViews({ highlightedGroup }: { highlightedGroup: JointGroupName }): ReactNode {
  const { t } = useTranslation();
  const angles = useJointMapStore((state) => state.angles);
  return (
    <View style={styles.views}>
      {BODY_VIEWS.map((view) => {
        const shapes = createBodyShapes(angles, view, highlightedGroup);
        // Sharing the width in proportion to the bounds gives both views the same scale.
        const bounds = computeBounds(shapes);
        return (
          <View key={view} style={{ flex: bounds.width }}>
            <View style={styles.diagram}>
              <BodyDrawing shapes={shapes} bounds={bounds} highlightedGroup={highlightedGroup} />
            </View>
            <PixelText size="small" style={styles.caption}>
              {t(`authoring.jointMap.views.${view}`)}
            </PixelText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  views: { flex: 1, maxHeight: 460, flexDirection: 'row' },
  diagram: { flex: 1 },
  caption: { marginVertical: 2, textAlign: 'center' },
});
