import type { TFunction } from 'i18next';

import { FIRST_SET_ID, type SetHeader } from '@/lib/slots/buttonSets';

/** A set without a stored name has a default one, which follows the app's language. */
export function formatSetName(t: TFunction, { id, name }: SetHeader): string {
  if (name !== undefined) return name;
  return t(`authoring.sets.names.${id === FIRST_SET_ID ? 'first' : 'unreadable'}`, { id });
}
