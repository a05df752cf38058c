import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonColumnTitle } from '@/components/ui/ButtonColumnTitle';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { StatusLight } from '@/components/ui/StatusLight';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import { useSlotStatus } from '@/hooks/useSlotStatus';
import { getButtons, type SlotKind } from '@/lib/slots/buttons';
import { formatSlotName } from '@/store/authoring/slotNames';
import { spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

const LIGHT_STATES = {
  empty: 'off',
  saved: 'success',
  unsaved: 'warning',
  unreadable: 'error',
} as const;

interface SetupButtonsProps {
  kind: SlotKind;
  extraButtons: ReactNode;
  onCopy: () => void;
}

/** The status of the open slot and the commands that act on it. */
export function SetupButtons({ kind, extraButtons, onCopy }: SetupButtonsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const slot = useEditorStore(kind, (state) => state.slot);
  const clearSlot = useEditorStore(kind, (state) => state.clearSlot);
  const playDraft = useEditorStore(kind, (state) => state.playDraft);
  const saveDraft = useEditorStore(kind, (state) => state.saveDraft);
  const playedButton = useEditorStore(kind, (state) => state.playedButton);
  const isPlaying = useIsPlaying(playedButton) && playedButton?.slot === slot;
  const hasStoredButton = useSlotStore((state) => getButtons(state, kind)[slot] !== undefined);
  const isConnected = useIsConnected();
  const status = useSlotStatus(kind, slot);

  return (
    <>
      <ButtonColumnTitle
        title={formatSlotName(i18n, kind, slot)}
        subtitle={t(`authoring.setup.status.${status}`)}
        light={<StatusLight state={LIGHT_STATES[status]} />}
      />
      <View style={styles.pair}>
        <ConsoleButton
          label={t('authoring.copy.open')}
          labelSize="small"
          disabled={!hasStoredButton}
          onPress={onCopy}
          style={styles.pairedButton}
        />
        <ConsoleButton
          label={t('authoring.setup.clear')}
          labelSize="small"
          disabled={status === 'empty'}
          onPress={clearSlot}
          style={styles.pairedButton}
        />
      </View>
      {extraButtons}
      <View style={styles.mainButtons}>
        <ConsoleButton
          label={t(kind === 'speech' ? 'authoring.setup.test' : 'authoring.setup.play')}
          disabled={!isConnected}
          isPending={isPlaying}
          onPress={playDraft}
          style={styles.mainButton}
        />
        <ConsoleButton
          label={t('authoring.setup.save')}
          variant="primary"
          onPress={saveDraft}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

const useStyles = createScaledStyles({
  pair: { flexDirection: 'row', gap: spacing.sm },
  pairedButton: { flexGrow: 1 },
  // One above the other in the column, and side by side below the display.
  mainButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  mainButton: { minWidth: 120 },
});
