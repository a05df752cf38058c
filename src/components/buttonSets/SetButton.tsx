import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { useCurrentSetName } from '@/hooks/useCurrentSetName';
import { colors } from '@/theme';

/** Names the current set on Remote. Its picker is a route, so opening it ends a drive. */
export function SetButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const label = t('authoring.sets.remoteButton', { name: useCurrentSetName() });
  return (
    <ConsoleButton aria-label={label} onPress={() => router.navigate('/choose-set')}>
      <PixelText
        size="small"
        color={colors.buttonText}
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </PixelText>
    </ConsoleButton>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, textAlign: 'center' },
});
