import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DroppedMarkupNotice } from '@/components/speech/DroppedMarkupNotice';
import { LcdNotice } from '@/components/ui/LcdNotice';
import { useSlotStore } from '@/hooks/stores/buttonSetStores';
import type { SlotKind } from '@/lib/slots/buttons';
import { getStoredSlotStatus } from '@/lib/slots/slotStorage';

interface DraftNoticesProps {
  kind: SlotKind;
  slot: number;
  text: string;
}

export function DraftNotices({ kind, slot, text }: DraftNoticesProps): ReactNode {
  const { t } = useTranslation();
  const storedStatus = useSlotStore((state) => getStoredSlotStatus(state, kind, slot));
  return (
    <>
      {storedStatus === 'unreadable' && <LcdNotice text={t('authoring.setup.unreadableHint')} />}
      <DroppedMarkupNotice text={text} />
    </>
  );
}
