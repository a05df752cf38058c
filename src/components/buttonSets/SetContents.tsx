import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdScrollView } from '@/components/ui/LcdScrollView';
import { PixelText } from '@/components/ui/PixelText';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useCurrentSetName } from '@/hooks/useCurrentSetName';
import { getButtons, SLOT_KINDS, SLOT_NUMBERS, type SlotKind } from '@/lib/slots/buttons';
import { isEmptySet } from '@/lib/slots/slotStorage';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** The name and the buttons of the current set. */
export function SetContents(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useCurrentSetName();
  const isEmpty = useSlotStore(isEmptySet);
  return (
    <LcdScrollView contentContainerStyle={styles.content}>
      <PixelText size="title">{name}</PixelText>
      {isEmpty ? (
        <PixelText color={colors.lcdMutedText}>{t('authoring.sets.emptyHint')}</PixelText>
      ) : (
        SLOT_KINDS.map((kind) => <ButtonNames key={kind} kind={kind} />)
      )}
    </LcdScrollView>
  );
}

function ButtonNames({ kind }: { kind: SlotKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonsBySlot = useSlotStore((state) => getButtons(state, kind));
  const buttons = SLOT_NUMBERS.flatMap((slot) => buttonsBySlot[slot] ?? []);
  return (
    <View style={styles.section}>
      <PixelText size="small">
        {t(`authoring.sets.${kind}`, { usedCount: buttons.length })}
      </PixelText>
      <View style={styles.names}>
        {buttons.map(({ slot, name }) => (
          <PixelText key={slot} size="small" style={styles.name}>
            {name}
          </PixelText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  content: { gap: spacing.md },
  section: { gap: spacing.xxs },
  names: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, columnGap: spacing.md },
  name: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.hairline,
    backgroundColor: colors.lcdInput,
  },
});
