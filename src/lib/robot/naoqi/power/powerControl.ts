import { z } from 'zod';

import type { MotionCommands, RobotState } from '../../robotClient';
import { RobotError } from '../../robotError';
import { reportLateFailure, type ReportError } from '../calls/callGroup';
import { createOptionalReader, ignoreRobotError } from '../calls/callResults';
import type { NaoqiCall, NaoqiService } from '../naoqiConnection';
import type { NaoqiServices } from '../naoqiServices';
import {
  createTransitionReader,
  TRANSITION_TIMEOUT_MS,
  type PowerTransition,
} from './powerTransitions';
import { isDisabledByProtection } from '../robotMemory';

export type PowerState = Pick<RobotState, 'awake' | 'autonomousLife' | 'isInSafeguard'>;

export interface PowerControl extends Pick<MotionCommands, 'setAwake' | 'setAutonomousLife'> {
  /** NAOqi reports stiff legs and a new Life state early. This waits for the transition's end. */
  readPowerState: () => Promise<PowerState>;
  isTransitionRunning: () => Promise<boolean>;
}

interface PowerCallbacks {
  /** Awaited before each transition, because a late kill request would abort it. */
  drainJointMoves: () => Promise<void>;
  refreshState: () => Promise<void>;
  reportError: ReportError;
}

/** Resolves with 'solitary', 'interactive', 'safeguard' or 'disabled'. */
export function readLifeState(autonomousLife: NaoqiService): Promise<string> {
  return autonomousLife.callMethod('getState', [], z.string());
}

export function createPowerControl(
  { motion, memory, autonomousLife }: NaoqiServices,
  { drainJointMoves, refreshState, reportError }: PowerCallbacks,
): PowerControl {
  const readRobotTransition = createTransitionReader(memory);
  const readOptionalLifeState = createOptionalReader(
    () => autonomousLife && readLifeState(autonomousLife),
  );
  let ownTransition: { type: PowerTransition; call: NaoqiCall } | undefined;
  let hasWokenUp = false;
  let isLifeEnabled: boolean | undefined;

  async function readTransition(): Promise<PowerTransition | undefined> {
    const robotTransition = await readRobotTransition();
    return ownTransition?.type ?? robotTransition;
  }

  function areLegsStiff(): Promise<boolean> {
    return motion.callMethod('robotIsWakeUp', [], z.boolean());
  }

  async function readPowerState(): Promise<PowerState> {
    const [isStiff, lifeState, transition] = await Promise.all([
      areLegsStiff(),
      readOptionalLifeState(),
      readTransition(),
    ]);
    // A connection that opens during a rest must not move the robot either.
    hasWokenUp = isStiff && (hasWokenUp || transition === undefined);
    if (lifeState === undefined) return { awake: hasWokenUp };

    if (!transition || isLifeEnabled === undefined) isLifeEnabled = lifeState !== 'disabled';
    return {
      awake: hasWokenUp,
      autonomousLife: isLifeEnabled,
      isInSafeguard: lifeState === 'safeguard',
    };
  }

  /** Resolves with true if `call` completed and no newer transition has replaced it. */
  async function trackTransition(type: PowerTransition, call: NaoqiCall): Promise<boolean> {
    ownTransition = { type, call };
    const outcome = await call.outcome;
    const isLatest = ownTransition?.call === call;
    if (isLatest) ownTransition = undefined;
    reportLateFailure(outcome, reportError);
    if (!outcome.error) void refreshState();
    return isLatest && !outcome.error;
  }

  /** `wakeUp` returns nothing, also when it has failed. */
  async function trackWakeUp(call: NaoqiCall): Promise<void> {
    // An awake robot also runs the motion, which the stop of a joint move would abort.
    hasWokenUp = false;
    if (!(await trackTransition('wakeUp', call))) return;
    hasWokenUp = true;
    if (!(await areLegsStiff())) {
      reportError(new RobotError('wakeUpForbidden', 'robotIsWakeUp=false after method=wakeUp'));
    }
  }

  async function verifyWakeUpAllowed(): Promise<void> {
    if (await isDisabledByProtection(memory, 'DisabledDevicesChanged', 'Body')) {
      throw new RobotError('wakeUpForbidden', 'ALMotion has disabled device=Body');
    }
  }

  async function setAwake(awake: boolean): Promise<void> {
    if (awake) await verifyWakeUpAllowed();
    await drainJointMoves();
    const call = motion.startCall(awake ? 'wakeUp' : 'rest', [], TRANSITION_TIMEOUT_MS);
    if (awake) trackWakeUp(call).catch(ignoreRobotError);
    else void trackTransition('rest', call);
    await call.acceptance;
  }

  async function setLifeEnabled(life: NaoqiService, enabled: boolean): Promise<void> {
    if (enabled) {
      const [lifeState] = await Promise.all([readLifeState(life), verifyWakeUpAllowed()]);
      // `solitary` may be set only from `disabled`.
      if (lifeState !== 'disabled') return refreshState();
    }
    await drainJointMoves();
    const call = life.startCall(
      'setState',
      [enabled ? 'solitary' : 'disabled'],
      TRANSITION_TIMEOUT_MS,
    );
    void trackTransition(enabled ? 'wakeUp' : 'rest', call);
    await call.acceptance;
  }

  return {
    readPowerState,
    isTransitionRunning: async () => (await readTransition()) !== undefined,
    setAwake,
    setAutonomousLife: autonomousLife && ((enabled) => setLifeEnabled(autonomousLife, enabled)),
  };
}
