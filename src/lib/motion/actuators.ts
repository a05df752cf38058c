import type { RobotClient } from '@/lib/robot/robotClient';

import { createJointControl, type JointControl } from './jointControl';
import type { MotionListeners } from './motionListeners';
import { createSpeechControl, type SpeechControl } from './speechControl';
import { createWheelControl, type WheelControl } from './wheelControl';

/** What this phone started and may still be running. */
export interface StopScope {
  wheels?: boolean;
  joints?: boolean;
  speech?: boolean;
}

/** The wheels, joints and speech of one connection, and the stops for them. */
export interface Actuators {
  client: RobotClient;
  wheels: WheelControl;
  joints: JointControl;
  speech: SpeechControl;
  /** Sends each stop in `scope` once, before returning. Joint moves that are not cancelled go on. */
  sendStops: (scope: StopScope) => void;
  /** Halts the wheels like `sendStops`, and resolves when the robot has acknowledged that. */
  pauseWheels: () => Promise<void>;
  /** Stops everything, whoever started it. */
  stopEverything: (isPowerChangePending: boolean) => void;
}

/** Calls `onResumeError` if a move that a stop has halted cannot be sent again. */
export function createActuators(
  client: RobotClient,
  listeners: MotionListeners,
  onResumeError: (error: unknown) => void,
): Actuators {
  const wheels = createWheelControl(client);
  const joints = createJointControl(client);

  function reportStopResult(stops: Promise<void>[]): void {
    if (stops.length === 0) return;
    Promise.all(stops).then(
      () => listeners.onTopicResolved('stop'),
      (error: unknown) => listeners.onError(error, 'stop'),
    );
  }

  function resumeJointsAfter(stop: Promise<void>): Promise<void> {
    joints.resumeMovesAfter(stop).catch(onResumeError);
    return stop;
  }

  /** A robot with one stop for both halts the joints with the wheels. */
  function stopWheels(): Promise<void> {
    return client.stopWheels?.() ?? resumeJointsAfter(client.stopMotion());
  }

  /** A robot that runs its handlers concurrently can finish a `drive` after the stop behind it. */
  async function repeatStopAfterPendingDrives(): Promise<void> {
    const pendingCommands = wheels.getPendingCommands();
    if (pendingCommands.length === 0) return;
    const results = await Promise.allSettled(pendingCommands);
    // A command that timed out is still in transit. The reply to a ping follows its arrival.
    if (results.some(({ status }) => status === 'rejected')) {
      await Promise.allSettled([client.sendPing()]);
    }
    const hasNewerDrive = wheels.isLoopRunning() || wheels.getPendingCommands().length > 0;
    if (!hasNewerDrive) reportStopResult([stopWheels()]);
  }

  function sendStops(scope: StopScope): void {
    const stops: Promise<void>[] = [];
    if (client.stopJoints) {
      if (scope.wheels) stops.push(stopWheels());
      if (scope.joints) stops.push(resumeJointsAfter(client.stopJoints()));
    } else if (scope.wheels || scope.joints) {
      stops.push(resumeJointsAfter(client.stopMotion()));
    }
    if (scope.speech) stops.push(client.stopSpeech());
    reportStopResult(stops);
    if (scope.wheels) void repeatStopAfterPendingDrives();
  }

  return {
    client,
    wheels,
    joints,
    speech: createSpeechControl(client),
    sendStops,
    pauseWheels: stopWheels,
    stopEverything(isPowerChangePending) {
      // Halting the joints would leave a wake-up or a rest half done.
      const motionStop = isPowerChangePending ? stopWheels() : client.stopMotion();
      reportStopResult([motionStop, client.stopSpeech()]);
      void repeatStopAfterPendingDrives();
    },
  };
}
