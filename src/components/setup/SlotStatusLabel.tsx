import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import type { SlotStatus } from '@/hooks/useSlotStatus';
import type { SlotKind } from '@/lib/slots/buttons';
import { colors } from '@/theme';

const INDICATOR_STYLES = {
  empty: { backgroundColor: colors.screenShadow, borderColor: colors.secondaryButton },
  saved: {
    backgroundColor: colors.connectedIndicator,
    borderColor: colors.connectedIndicatorShadow,
  },
  unsaved: { backgroundColor: colors.warning, borderColor: colors.warningShadow },
  unreadable: { backgroundColor: colors.stopButton, borderColor: colors.stopButtonShadow },
};

interface SlotStatusLabelProps {
  kind: SlotKind;
  slot: number;
  status: SlotStatus;
}

export function SlotStatusLabel({ kind, slot, status }: SlotStatusLabelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <PixelText size="large" color={colors.primaryText}>
        {t(`authoring.slots.${kind}`, { slots: slot })}
      </PixelText>
      <View style={styles.statusRow}>
        <View style={[styles.indicator, INDICATOR_STYLES[status]]} />
        <PixelText color={colors.primaryText}>{t(`authoring.setup.status.${status}`)}</PixelText>
      </View>
      {status === 'unreadable' && (
        <PixelText size="small" color={colors.primaryText}>
          {t('authoring.setup.unreadableHint')}
        </PixelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, gap: 4, paddingTop: 6, paddingLeft: 6 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  indicator: { width: 10, height: 10, borderWidth: 2 },
});
