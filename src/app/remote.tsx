import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { RemoteConsole } from '@/components/remote/RemoteConsole';
import { RemoteHeader } from '@/components/remote/RemoteHeader';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { IsGestureHeldContext } from '@/components/ui/Touchable';
import { useConnectFormStore, useDriveStore } from '@/hooks/stores/coreStores';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRemoteFocus } from '@/hooks/useRemoteFocus';
import { useRobotIp } from '@/hooks/useRobotIp';
import { isAnyPadHeld } from '@/lib/drive/pads';

export default function RemoteScreen(): ReactNode {
  const hasSession = useRobotIp() !== undefined;
  const isPadHeld = useDriveStore((state) => isAnyPadHeld(state.pads));
  const requestDisconnect = useConnectFormStore((state) => state.requestDisconnect);
  useRemoteFocus();
  // An edge swipe beside a pad is Android's back gesture, which would leave the app.
  useHardwareBack(requestDisconnect);
  if (!hasSession) return <Redirect href="/" />;

  return (
    <IsGestureHeldContext value={isPadHeld}>
      <ConsoleScreen header={<RemoteHeader />}>
        <RemoteConsole />
      </ConsoleScreen>
    </IsGestureHeldContext>
  );
}
