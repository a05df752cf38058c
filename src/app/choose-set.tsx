import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetList } from '@/components/buttonSets/SetList';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { LcdPanel } from '@/components/ui/LcdPanel';
import { PixelText } from '@/components/ui/PixelText';

export default function ChooseSetSheet(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ConsoleScreen header={<TitleHeader isSheet title={t('authoring.sets.pickerTitle')} />}>
      <LcdPanel>
        {/* Unlike going back, this stays on Remote after a second press. */}
        <SetList layout="grid" onSelected={() => router.dismissTo('/remote')} />
        <PixelText size="small">{t('authoring.sets.pickerHint')}</PixelText>
      </LcdPanel>
    </ConsoleScreen>
  );
}
