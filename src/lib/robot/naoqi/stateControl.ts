import { z } from 'zod';

import type { RobotState } from '../robotClient';
import type { ReportError } from './callGroup';
import type { NaoqiService } from './naoqiConnection';

/** Twice the longest wake-up. */
const TRANSITION_TIMEOUT_MS = 60_000;

const percentSchema = z.int().min(0).max(100);

type StateServices = Record<'motion' | 'autonomousLife' | 'audioDevice' | 'battery', NaoqiService>;

export interface StateControl {
  getState: () => Promise<RobotState>;
  setSpeaking: (speaking: boolean) => void;
  setVolume: (volume: number) => Promise<void>;
  setAwake: (awake: boolean) => Promise<void>;
  setAutonomousLife: (enabled: boolean) => Promise<void>;
}

export function createStateControl(
  services: StateServices,
  emitState: (state: RobotState) => void,
  reportError: ReportError,
): StateControl {
  let latestReading: { readingId: number; state: RobotState } | undefined;
  let nextReadingId = 0;
  let speaking = false;

  async function isLifeEnabled(): Promise<boolean> {
    return (await services.autonomousLife.callMethod('getState', [], z.string())) !== 'disabled';
  }

  async function getState(): Promise<RobotState> {
    const readingId = nextReadingId++;
    const [awake, autonomousLife, volume, batteryPercent] = await Promise.all([
      services.motion.callMethod('robotIsWakeUp', [], z.boolean()),
      isLifeEnabled(),
      services.audioDevice.callMethod('getOutputVolume', [], percentSchema),
      // A robot that cannot report its battery is still usable, and shows no battery.
      services.battery.callMethod('getBatteryCharge', [], percentSchema).catch(() => undefined),
    ]);
    // Replies arrive in any order, and an older reading must not replace a newer one.
    if (!latestReading || readingId > latestReading.readingId) {
      latestReading = { readingId, state: { awake, autonomousLife, volume, batteryPercent } };
    }
    const state = { ...latestReading.state, speaking };
    emitState(state);
    return state;
  }

  function setSpeaking(nextSpeaking: boolean): void {
    if (speaking === nextSpeaking) return;
    speaking = nextSpeaking;
    if (latestReading) emitState({ ...latestReading.state, speaking });
  }

  async function refreshState(): Promise<void> {
    // The command itself succeeded, and the next heartbeat reads the state again.
    await getState().catch(() => undefined);
  }

  function startTransition(service: NaoqiService, method: string, args: unknown[]): Promise<void> {
    const call = service.startCall(method, args, TRANSITION_TIMEOUT_MS);
    void call.outcome.then(async ({ error, wasAccepted }) => {
      if (!error) await refreshState();
      else if (wasAccepted) reportError(error);
    });
    return call.acceptance;
  }

  async function setVolume(volume: number): Promise<void> {
    await services.audioDevice.callMethod('setOutputVolume', [volume], z.unknown());
    await refreshState();
  }

  async function setAutonomousLife(enabled: boolean): Promise<void> {
    // `solitary` may be set only from `disabled`.
    if (enabled && (await isLifeEnabled())) return refreshState();
    const lifeState = enabled ? 'solitary' : 'disabled';
    return startTransition(services.autonomousLife, 'setState', [lifeState]);
  }

  return {
    getState,
    setSpeaking,
    setVolume,
    setAwake: (awake) => startTransition(services.motion, awake ? 'wakeUp' : 'rest', []),
    setAutonomousLife,
  };
}
