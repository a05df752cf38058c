import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useAppServices, useAppStores } from '@/hooks/useAppContext';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { colors, sizes } from '@/theme';

/** Replaces the app after a render error. It has no robot controls, so it ends the session. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reporter } = useAppServices();
  const { dialogs, safety, session } = useAppStores();
  const padding = useScreenPadding();

  useEffect(() => {
    safety.getState().stopRobot();
    session.getState().disconnect();
    dialogs.getState().closeDialog();
    reporter.reportError(error);
  }, [dialogs, error, reporter, safety, session]);

  return (
    <View style={[styles.screen, padding]}>
      <LcdPanel contentStyle={styles.display}>
        <PixelIcon name="alert" size={48} />
        <PixelText role="heading" size="title">
          {t('crash.title')}
        </PixelText>
        <PixelText style={styles.message}>{t('crash.message')}</PixelText>
      </LcdPanel>
      <ButtonColumn>
        <ConsoleButton variant="primary" label={t('crash.restart')} onPress={retry} />
      </ButtonColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    flexDirection: 'row',
    gap: sizes.gap,
    backgroundColor: colors.screenBackground,
  },
  display: { alignItems: 'center', justifyContent: 'center', gap: sizes.gap, padding: 24 },
  message: { textAlign: 'center' },
});
