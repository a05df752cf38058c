import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LcdNotice } from '@/components/ui/LcdNotice';
import { findDroppedMarkup } from '@/lib/speech/speechMarkup';

/** Long enough to identify an instruction, without the whole path of its animation. */
const MAX_MARKUP_LENGTH = 22;

function truncateMarkup(markup: string): string {
  const characters = [...markup];
  if (characters.length <= MAX_MARKUP_LENGTH) return markup;
  return `${characters.slice(0, MAX_MARKUP_LENGTH - 1).join('')}…`;
}

/** Names the tags and instructions in `text` that a Pepper will not receive, if there are any. */
export function DroppedMarkupNotice({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const markup = findDroppedMarkup(text).map(truncateMarkup).join(' ');
  return markup !== '' && <LcdNotice text={t('authoring.setup.droppedMarkup', { markup })} />;
}
