import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonColumn } from '@/components/ui/ButtonColumn';
import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelIcon } from '@/components/ui/PixelIcon';
import { PixelText } from '@/components/ui/PixelText';
import { useAppServices, useAppStores } from '@/hooks/useAppContext';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { colors, spacing } from '@/theme';
import { createScaledStyles } from '@/theme/consoleScale';

/** Replaces the app after a render error. It has no robot controls, so it ends the session. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { reporter } = useAppServices();
  const { lifecycle } = useAppStores();
  const padding = useScreenPadding();

  useEffect(() => {
    lifecycle.handleFatalError();
    reporter.reportError(error);
  }, [error, lifecycle, reporter]);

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

const useStyles = createScaledStyles({
  screen: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    backgroundColor: colors.screenBackground,
  },
  display: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  message: { textAlign: 'center' },
});
