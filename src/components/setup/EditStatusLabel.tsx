import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import type { SlotStatus } from '@/hooks/useSlotStatus';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const INDICATOR_STYLES = {
  empty: { backgroundColor: colors.secondaryButton, borderColor: colors.secondaryButtonShadow },
  saved: {
    backgroundColor: colors.connectedIndicator,
    borderColor: colors.connectedIndicatorShadow,
  },
  unsaved: { backgroundColor: colors.warning, borderColor: colors.warningShadow },
  unreadable: { backgroundColor: colors.stopButton, borderColor: colors.stopButtonShadow },
};

interface EditStatusLabelProps {
  title: string;
  status: SlotStatus;
}

export function EditStatusLabel({ title, status }: EditStatusLabelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <PixelText size="large" color={colors.primaryText}>
        {title}
      </PixelText>
      <View style={styles.statusRow}>
        <View style={[styles.indicator, INDICATOR_STYLES[status]]} />
        <PixelText size="small" color={colors.primaryText}>
          {t(`authoring.setup.status.${status}`)}
        </PixelText>
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  label: { flexGrow: 1, gap: spacing.xxs, paddingLeft: spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indicator: { width: 10, height: 10, borderWidth: 2, borderRadius: 5 },
});
