import { z } from 'zod';

import { NAOQI_JOINT_NAMES } from './jointHardware';
import type { JointScheduler } from './jointScheduler';
import { ANIMATION_IDS, ANIMATION_PATHS, type AnimationId } from '../../animations';
import type { RobotClient } from '../../robotClient';
import { RobotError } from '../../robotError';
import { STOP_TIMEOUT_MS } from '../calls/callGroup';
import { cacheResult, ignoreRobotError, readOptionalResult } from '../calls/callResults';
import type { NaoqiCall, NaoqiService } from '../naoqiConnection';

const ANIMATION_TIMEOUT_MS = 30_000;

/** Keeps only the listed animations of a list of behavior paths. */
const animationIdsSchema = z
  .array(z.string())
  .transform((paths) => ANIMATION_IDS.filter((id) => paths.includes(ANIMATION_PATHS[id])));

export interface AnimationControl extends Required<
  Pick<RobotClient, 'getInstalledAnimations' | 'playAnimation'>
> {
  /** Ends the listed animations that another connection started, and no other behavior. */
  stopExternalAnimations: () => Promise<void>;
}

export function createAnimationControl(
  behaviorManager: NaoqiService,
  scheduler: JointScheduler,
): AnimationControl {
  const getInstalledAnimations = cacheResult(() =>
    behaviorManager.callMethod('getInstalledBehaviors', [], animationIdsSchema),
  );

  async function verifyInstalled(animationId: AnimationId): Promise<void> {
    if ((await getInstalledAnimations()).includes(animationId)) return;
    throw new RobotError('animationUnavailable', 'animationId is not listed and installed');
  }

  async function playAnimation(animationId: AnimationId): Promise<void> {
    const path = ANIMATION_PATHS[animationId];
    let call: NaoqiCall | undefined;
    await scheduler.scheduleMove({
      jointNames: new Set(NAOQI_JOINT_NAMES),
      isIndivisible: true,
      precondition: verifyInstalled(animationId),
      sendMove() {
        call = behaviorManager.startCall('runBehavior', [path], ANIMATION_TIMEOUT_MS);
        return call;
      },
      sendStopRequest: () => behaviorManager.startCall('stopBehavior', [path], STOP_TIMEOUT_MS),
    });
    await call?.outcome;
  }

  async function stopExternalAnimations(): Promise<void> {
    // The other calls of a stop report a failure of the link.
    const runningIds = await behaviorManager
      .callMethod('getRunningBehaviors', [], animationIdsSchema)
      .catch(ignoreRobotError);
    const stops = (runningIds ?? []).map((id) =>
      behaviorManager.callMethod('stopBehavior', [ANIMATION_PATHS[id]], z.unknown()),
    );
    // The robot may refuse to stop an animation that has ended meanwhile.
    await Promise.all(stops.map(readOptionalResult));
  }

  return { getInstalledAnimations, playAnimation, stopExternalAnimations };
}
