import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useConnectFormStore } from '@/hooks/stores/coreStores';
import { colors } from '@/theme';

/** Stays enabled during an attempt, so a mistyped address can be replaced without waiting. */
export function ConnectButton(): ReactNode {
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

const styles = StyleSheet.create({
  recess: { padding: 7, backgroundColor: colors.screenShadow, borderRadius: 62 },
  button: { width: 110, height: 110 },
});
