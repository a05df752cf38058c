import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

export const STATUS_SUFFIXES = { empty: '', saved: '', unsaved: '*', unreadable: '!' };

interface SlotTabProps {
  kind: SlotKind;
  slot: number;
  onLayout: (layout: LayoutRectangle) => void;
}

export function SlotTab({ kind, slot, onLayout }: SlotTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpen = useEditorStore(kind, (state) => state.slot === slot);
  const openSlot = useEditorStore(kind, (state) => state.openSlot);
  const name = useSlotStore((state) => getButtons(state, kind)[slot]?.name);
  const status = useSlotStatus(kind, slot);
  return (
    <LcdButton
      role="tab"
      aria-label={t('authoring.setup.slotTab', { slot })}
      aria-valuetext={name}
      aria-selected={isOpen}
      accessibilityHint={t(`authoring.setup.status.${status}`)}
      label={`${slot}${STATUS_SUFFIXES[status]}`}
      labelSize="body"
      isDotted={status === 'empty'}
      isRepeatable
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
      onPress={() => openSlot(slot)}
      style={styles.tab}
    >
      {name !== undefined && (
        <PixelText
          size="small"
          color={isOpen ? colors.lcdBackground : colors.lcdText}
          numberOfLines={1}
        >
          {name}
        </PixelText>
      )}
    </LcdButton>
  );
}

const useStyles = createScaledStyles({
  tab: { flexGrow: 1, flexDirection: 'column', gap: 0, paddingHorizontal: spacing.xs },
});
