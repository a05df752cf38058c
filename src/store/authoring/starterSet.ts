import type { TFunction } from 'i18next';

import { createTemplateButtons } from '@/lib/slots/actionTemplates';
import { indexBySlot } from '@/lib/slots/buttons';
import type { NamedButtonSet } from '@/lib/slots/buttonSets';

/** Returns ten everyday lines and the ten action templates in the language of `t`. */
export function createStarterSet(t: TFunction): NamedButtonSet {
  const lines = Object.values(t('authoring.starter.lines', { returnObjects: true }));
  const updatedAt = new Date().toISOString();
  return {
    name: t('authoring.sets.names.starter'),
    speechButtons: indexBySlot(
      lines.map((line, index) => ({ ...line, slot: index + 1, animated: false, updatedAt })),
    ),
    actionButtons: indexBySlot(createTemplateButtons((id) => t(`authoring.templates.names.${id}`))),
  };
}
