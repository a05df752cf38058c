import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { PixelText } from '@/components/ui/PixelText';
import { useGoBack } from '@/hooks/useGoBack';
import { colors } from '@/theme';

import { ConnectionIndicator } from './ConnectionIndicator';
import { HeaderContent } from './HeaderContent';

interface TitleHeaderProps {
  title: string;
  /** A sheet has a Close button instead of Back. */
  isSheet?: boolean;
}

export function TitleHeader({ title, isSheet = false }: TitleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <>
      <ConsoleButton
        aria-label={t(isSheet ? 'common.close' : 'common.back')}
        icon={isSheet ? 'close' : 'chevronLeft'}
        shape="square"
        onPress={goBack}
      />
      <HeaderContent>
        <PixelText role="heading" size="title" color={colors.primaryText} style={styles.title}>
          {title}
        </PixelText>
        <ConnectionIndicator />
      </HeaderContent>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, textTransform: 'uppercase' },
});
