import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LcdButton } from '@/components/ui/LcdButton';
import { useButtonSetStore, useSlotStore } from '@/hooks/stores/buttonSetStores';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** Rename, Duplicate and Delete for the current set. */
export function SetCommands({ onRename }: { onRename: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnlySet = useSlotStore((state) => state.sets.length === 1);
  const duplicateCurrentSet = useButtonSetStore((state) => state.duplicateCurrentSet);
  const deleteCurrentSet = useButtonSetStore((state) => state.deleteCurrentSet);
  const commands = [
    { label: t('authoring.sets.rename'), onPress: onRename },
    { label: t('authoring.sets.duplicate'), onPress: duplicateCurrentSet },
    { label: t('authoring.sets.delete'), onPress: deleteCurrentSet, disabled: isOnlySet },
  ];
  return (
    <View style={styles.row}>
      {commands.map((command) => (
        <LcdButton key={command.label} labelSize="body" style={styles.button} {...command} />
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
});
