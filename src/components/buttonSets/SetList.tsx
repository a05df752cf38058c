import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { LcdScrollView } from '@/components/ui/LcdScrollView';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { formatSetName } from '@/store/authoring/setNames';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

interface SetListProps {
  /** A grid has larger buttons, three in a row. */
  layout: 'column' | 'grid';
  /** Called once the pressed set is the current one. */
  onSelected?: () => void;
}

/** Lists the sets, and makes the pressed one current. */
export function SetList({ layout, onSelected }: SetListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const sets = useSlotStore((state) => state.sets);
  const currentSetId = useSlotStore((state) => state.currentSet.id);
  const selectSet = useSlotStore((state) => state.selectSet);
  const isGrid = layout === 'grid';

  function scrollToSet({ nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    scrollViewRef.current?.scrollTo({ y: Math.max(y - 2 * height, 0), animated: false });
  }

  async function handlePress(setId: number): Promise<void> {
    if (await selectSet(setId)) onSelected?.();
  }

  return (
    <LcdScrollView ref={scrollViewRef}>
      <View role="radiogroup" style={isGrid && styles.grid}>
        {sets.map((header) => {
          const isCurrent = header.id === currentSetId;
          return (
            <View
              key={header.id}
              onLayout={isCurrent ? scrollToSet : undefined}
              style={isGrid ? styles.gridCell : styles.row}
            >
              <LcdButton
                role="radio"
                aria-checked={isCurrent}
                label={formatSetName(t, header)}
                labelSize={isGrid ? 'large' : 'body'}
                onPress={() => handlePress(header.id)}
                style={styles.button}
              />
            </View>
          );
        })}
      </View>
    </LcdScrollView>
  );
}

const useStyles = createScaledStyles({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { width: '33.3%', minHeight: 64, padding: spacing.xs },
  row: { paddingBottom: spacing.xs },
  button: { flexGrow: 1 },
});
