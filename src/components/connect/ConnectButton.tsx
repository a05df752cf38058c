import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useConnectFormStore } from '@/hooks/stores/coreStores';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** Stays enabled during an attempt, so a mistyped address can be replaced without waiting. */
export function ConnectButton(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const submitAddress = useConnectFormStore((state) => state.submitAddress);

  function handlePress(): void {
    Keyboard.dismiss();
    void submitAddress();
  }

  return (
    <View style={styles.recess}>
      <ConsoleButton
        variant="primary"
        label={t('connect.connect')}
        labelSize="title"
        onPress={handlePress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createScaledStyles({
  recess: { padding: spacing.md, backgroundColor: colors.screenShadow, borderRadius: 61 },
  button: { width: 110, height: 110 },
});
