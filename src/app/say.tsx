import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SayForm } from '@/components/say/SayForm';
import { UtteranceHistory } from '@/components/say/UtteranceHistory';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { sizes } from '@/theme';

export default function SaySheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConsoleScreen header={<TitleHeader isSheet title={t('say.title')} />}>
      <FormScrollView>
        <LcdPanel contentStyle={styles.display}>
          <SayForm />
          <UtteranceHistory />
        </LcdPanel>
      </FormScrollView>
    </ConsoleScreen>
  );
}

const styles = StyleSheet.create({
  display: { gap: sizes.gap },
});
