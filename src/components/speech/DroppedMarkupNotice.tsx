import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdNotice } from '@/components/ui/LcdNotice';
import { findDroppedMarkup } from '@/lib/speech/speechMarkup';

/** Names the tags and instructions in `text` that a Pepper will not receive, if there are any. */
export function DroppedMarkupNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const markup = findDroppedMarkup(text).join(' ');
  return markup !== '' && <LcdNotice text={t('authoring.setup.droppedMarkup', { markup })} />;
}
