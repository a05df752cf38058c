import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { MAX_POSE_COUNT, type Pose } from '@/lib/slots/buttons';
import { POSE_ORDERS } from '@/lib/slots/poseList';
import { colors, sizes } from '@/theme';

import { PoseCard } from './PoseCard';

const ROW_COUNT = MAX_POSE_COUNT / 2;
const COLUMNS = [POSE_ORDERS.slice(0, ROW_COUNT), POSE_ORDERS.slice(ROW_COUNT)];

interface PoseGridProps {
  poses: Pose[];
  selectedOrder: number;
}

export function PoseGrid({ poses, selectedOrder }: PoseGridProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  function renderCell(order: number): ReactNode {
    const pose = poses[order - 1];
    if (pose) {
      return (
        <PoseCard
          pose={pose}
          previousPose={poses[order - 2]}
          isSelected={order === selectedOrder}
        />
      );
    }
    if (order === poses.length + 1) {
      return (
        <LcdButton
          label={t('authoring.poses.add')}
          labelSize="body"
          icon="plus"
          appearance="dotted"
          onPress={() => router.navigate('/joint-map')}
          style={styles.cell}
        />
      );
    }
    return <View style={[styles.cell, styles.emptyCell]} />;
  }

  return (
    <View style={styles.grid}>
      <View style={styles.heading}>
        <PixelText size="small">{t('authoring.poses.heading')}</PixelText>
        <PixelText size="small">{`${poses.length}/${MAX_POSE_COUNT}`}</PixelText>
      </View>
      <View style={styles.columns}>
        {COLUMNS.map((orders, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {orders.map((order) => (
              <View key={order} style={styles.cell}>
                {renderCell(order)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: sizes.gap },
  columns: { flex: 1, flexDirection: 'row', gap: 3 },
  column: { flex: 1, gap: 3 },
  cell: { flex: 1 },
  emptyCell: {
    borderColor: colors.lcdMutedText,
    borderStyle: 'dotted',
    borderWidth: sizes.lcdLineWidth,
  },
});
