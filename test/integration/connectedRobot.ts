import { STAND_POSTURE } from '@/lib/joints/postures';

import { REALISTIC_TIMINGS } from '../../dev/simulator/robot/timings';
import { openRemote } from '../fakes/connectedStores';
import { createFakeServices } from '../fakes/fakeServices';
import { createTestbed, type RobotType } from '../inMemory/testbed';
import { advanceTime, advanceUntilSettled } from '../naoqi/inMemoryPepper';

/** One for each transport. */
export const ROBOT_TYPES = ['socketIo', 'gatewayPepper', 'qiPepper'] as const;

export const PEPPER_TYPES = ['gatewayPepper', 'qiPepper'] as const;

/** Takes 16 s to speak. */
export const LONG_TEXT = 'a'.repeat(200);

/** Connects the real stores and client to a simulated robot, on fake timers. */
export async function connectToRobot(robotType: RobotType, { roundTripMs = 40, ...status } = {}) {
  jest.useFakeTimers();
  const testbed = createTestbed(robotType, roundTripMs, { ...REALISTIC_TIMINGS, ...status });

  async function connectPhone() {
    const services = createFakeServices((_ip, signal) => testbed.connectRobot({}, signal));
    const phone = await advanceUntilSettled(openRemote(services));
    return {
      ...phone,
      getStatus: () => phone.session.getState().session.status,
      pressPosture: (moveName) => void phone.posture.getState().movePosture(moveName),
      speakText: (text) => void phone.playback.getState().playSpeech({ text, animated: false }),
      sendPose(angles, durationSec: number) {
        void phone.playback.getState().playPose({ ...STAND_POSTURE, ...angles }, durationSec);
      },
      requestPowerChange: (change) => void phone.power.getState().requestPowerChange(change),
      confirmPrompt: () => phone.dialogs.getState().closeDialog('confirm'),
      async driveForward(durationMs: number) {
        services.tiltSensor.setTilt({ pitchDeg: 20 });
        phone.holdBothPads();
        await advanceTime(durationMs);
      },
    };
  }

  return {
    ...testbed,
    phone: await connectPhone(),
    connectPhone,
    /** Returns the commands of one Socket.IO name that have reached the robot. */
    getArrivals: testbed.robot.commandLog.getRecords,
  };
}
