import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdRadioGroup } from '@/components/ui/LcdRadioGroup';
import { PixelText } from '@/components/ui/PixelText';
import { useButtonSetStore } from '@/hooks/stores/buttonSetStores';
import { EMPTY_BUTTON_SET } from '@/lib/slots/buttonSets';
import { createStarterSet } from '@/store/authoring/starterSet';

import { SetNameDialog } from './SetNameDialog';

const CONTENT_OPTIONS = ['empty', 'starter'] as const;

export function NewSetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [content, setContent] = useState<(typeof CONTENT_OPTIONS)[number]>('empty');
  const addSets = useButtonSetStore((state) => state.addSets);

  function createSet(name: string): Promise<boolean> {
    const buttons = content === 'starter' ? createStarterSet(t) : EMPTY_BUTTON_SET;
    return addSets([{ ...buttons, name }]);
  }

  return (
    <SetNameDialog
      title={t('authoring.sets.newSet')}
      submitLabel={t('authoring.sets.create')}
      defaultName={t(`authoring.sets.names.${content}`)}
      onSubmit={createSet}
      onClose={onClose}
    >
      <LcdRadioGroup
        label={t('authoring.sets.contentLabel')}
        options={CONTENT_OPTIONS}
        value={content}
        getOptionLabel={(option) => t(`authoring.sets.contents.${option}`)}
        onChange={setContent}
      />
      <PixelText size="small">{t(`authoring.sets.contentHints.${content}`)}</PixelText>
    </SetNameDialog>
  );
}
