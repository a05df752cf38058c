import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton } from '@/components/ui/ConsoleButton';
import { useJointMapStore } from '@/hooks/stores/editorStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsPlaying } from '@/hooks/useIsPlaying';
import { STAND_POSTURE } from '@/lib/joints/postures';

export function JointMapButtons({ onCapture }: { onCapture: () => void }): ReactNode {
  const { t } = useTranslation();
  const setAngles = useJointMapStore((state) => state.setAngles);
  const requestMirror = useJointMapStore((state) => state.requestMirror);
  const readFromRobot = useJointMapStore((state) => state.readFromRobot);
  const sendToRobot = useJointMapStore((state) => state.sendToRobot);
  const isReading = useJointMapStore((state) => state.isReading);
  const isSending = useIsPlaying(useJointMapStore((state) => state.sentAngles));
  const isConnected = useIsConnected();
  return (
    <>
      <ConsoleButton
        label={t('authoring.jointMap.stand')}
        onPress={() => setAngles(STAND_POSTURE)}
      />
      <ConsoleButton label={t('authoring.jointMap.mirror')} onPress={requestMirror} />
      <ConsoleButton
        label={t('authoring.jointMap.read')}
        labelSize="small"
        disabled={!isConnected}
        isPending={isReading}
        onPress={readFromRobot}
      />
      <ConsoleButton
        label={t('authoring.jointMap.send')}
        disabled={!isConnected}
        isPending={isSending}
        onPress={sendToRobot}
      />
      <ConsoleButton
        label={t('authoring.jointMap.capture')}
        variant="primary"
        onPress={onCapture}
      />
    </>
  );
}
