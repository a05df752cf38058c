import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PixelText } from '@/components/ui/PixelText';
import { useDriveStore, usePreferenceStore } from '@/hooks/stores/coreStores';

function ReadoutLine({ children }: { children: string }): ReactNode {
  return (
    <PixelText size="small" allowFontScaling={false}>
      {children}
    </PixelText>
  );
}

/** Two lines, which the parent aligns. */
export function SpeedReadout(): ReactNode {
  const { linear, turn } = useDriveStore((state) => state.velocity);
  return (
    <>
      <ReadoutLine>{`${linear.toFixed(2)} m/s`}</ReadoutLine>
      <ReadoutLine>{`${turn.toFixed(2)} rad/s`}</ReadoutLine>
    </>
  );
}

export function SlowModeLabel(): ReactNode {
  const { t } = useTranslation();
  const isSlow = usePreferenceStore((state) => state.speedMode === 'slow');
  return isSlow && <ReadoutLine>{t('drive.slowMode')}</ReadoutLine>;
}
