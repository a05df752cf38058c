import { z } from 'zod';

import { readHotParts } from './hotParts';
import type { RobotClient, RobotIdentity, RobotState } from '../../robotClient';
import { createOptionalReader, ignoreRobotError } from '../calls/callResults';
import type { NaoqiService } from '../naoqiConnection';
import type { NaoqiServices } from '../naoqiServices';
import type { PowerState } from '../power/powerControl';

const percentSchema = z.int().min(0).max(100);

export interface StateControl extends Pick<RobotClient, 'getState' | 'getIdentity' | 'setVolume'> {
  /** Like `getState` without `hotParts`, whose request is as large as all the others together. */
  getInitialState: () => Promise<RobotState>;
  /** Like `getState`, but leaves a failure to the next heartbeat. */
  refreshState: () => Promise<void>;
  setSpeaking: (speaking: boolean) => void;
}

export function createStateControl(
  { memory, audioDevice, battery, system }: NaoqiServices,
  readPowerState: () => Promise<PowerState>,
  emitState: (state: RobotState) => void,
): StateControl {
  const readVolume = createOptionalReader(() =>
    audioDevice?.callMethod('getOutputVolume', [], percentSchema),
  );
  const readBatteryPercent = createOptionalReader(() =>
    battery?.callMethod('getBatteryCharge', [], percentSchema),
  );
  const readOptionalHotParts = createOptionalReader(() => readHotParts(memory));
  let latestReading: { readingId: number; state: RobotState } | undefined;
  let nextReadingId = 0;
  let speaking = false;

  async function readInitialState(): Promise<RobotState> {
    const [powerState, volume, batteryPercent] = await Promise.all([
      readPowerState(),
      readVolume(),
      readBatteryPercent(),
    ]);
    return { ...powerState, volume, batteryPercent };
  }

  /** Takes one round trip. */
  function getState(): Promise<RobotState> {
    const results = Promise.all([readInitialState(), readOptionalHotParts()]);
    return emitReading(results.then(([state, hotParts]) => ({ ...state, hotParts })));
  }

  async function emitReading(pendingState: Promise<RobotState>): Promise<RobotState> {
    const readingId = nextReadingId++;
    const reading = { readingId, state: await pendingState };
    // Replies arrive in any order, and an older reading must not replace a newer one.
    if (!latestReading || readingId > latestReading.readingId) latestReading = reading;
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
    await getState().catch(ignoreRobotError);
  }

  async function setOutputVolume(service: NaoqiService, volume: number): Promise<void> {
    await service.callMethod('setOutputVolume', [volume], z.unknown());
    await refreshState();
  }

  return {
    getState,
    getInitialState: () => emitReading(readInitialState()),
    refreshState,
    setSpeaking,
    getIdentity: system && (() => readIdentity(system)),
    setVolume: audioDevice && ((volume) => setOutputVolume(audioDevice, volume)),
  };
}

async function readIdentity(system: NaoqiService): Promise<RobotIdentity> {
  const [name, naoqiVersion] = await Promise.all([
    system.callMethod('robotName', [], z.string()),
    system.callMethod('systemVersion', [], z.string()),
  ]);
  return { name, naoqiVersion };
}
