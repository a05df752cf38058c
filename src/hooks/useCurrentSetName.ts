import { useTranslation } from 'react-i18next';

import { formatSetName } from '@/store/authoring/setNames';

import { useSlotStore } from './stores/buttonSetStores';

export function useCurrentSetName(): string {
  const { t } = useTranslation();
  const currentSet = useSlotStore((state) => state.currentSet);
  return formatSetName(t, currentSet);
}
