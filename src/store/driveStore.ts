import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/i18n/describeError';
import type { LocalizedText } from '@/i18n/localizedText';
import { startDriveLoop } from '@/lib/drive/driveLoop';
import { createTiltReader, ZERO_TILT } from '@/lib/drive/tiltReader';
import { computeVelocity } from '@/lib/drive/velocity';
import type { RobotClient } from '@/lib/robot/robotClient';
import type { AppServices, Tilt } from '@/lib/services';

import {
  type DriveAvailabilityStores,
  type DriveBlockReason,
  getDriveBlockReason,
} from './driveAvailability';
import type { LifecycleStore } from './lifecycleStore';
import type { MessageStore } from './messageStore';
import type { PreferenceStore } from './preferenceStore';

export type PadSide = 'left' | 'right';

const NO_HELD_PADS: Record<PadSide, boolean> = { left: false, right: false };

interface DriveState {
  heldPads: Record<PadSide, boolean>;
  isDriving: boolean;
  /** True after an interruption, until both pads have been lifted. */
  requiresRelease: boolean;
  blockReason: DriveBlockReason | undefined;
  /** Why driving failed. It is cleared by the next attempt. */
  failureMessage: LocalizedText | undefined;
  /** Measured from the neutral pitch, and updated at 10 Hz while a pad is held. */
  tilt: Tilt;
  detectTiltSensor: () => Promise<void>;
  pressPad: (side: PadSide) => void;
  releasePad: (side: PadSide) => void;
  /** Stops the robot if it is driving. Both pads must be lifted before it drives again. */
  interruptDriving: (failureMessage?: LocalizedText) => void;
}

export type DriveStore = StoreApi<DriveState>;

interface Dependencies extends DriveAvailabilityStores {
  services: AppServices;
  lifecycle: LifecycleStore;
  preferences: PreferenceStore;
  messages: MessageStore;
}

export function isAnyPadHeld(heldPads: Record<PadSide, boolean>): boolean {
  return heldPads.left || heldPads.right;
}

/** Drives the robot while both pads are held on an active Remote, and stops it otherwise. */
export function createDriveStore(dependencies: Dependencies): DriveStore {
  const { services, session, power, camera, lifecycle, preferences, messages } = dependencies;
  const { haptics, reporter, tiltSensor } = services;
  let activeDrive: { client: RobotClient; endLoop: () => void } | undefined;
  let hasTiltSensor = false;

  const store = createStore<DriveState>(() => ({
    heldPads: NO_HELD_PADS,
    isDriving: false,
    requiresRelease: false,
    blockReason: 'disconnected',
    failureMessage: undefined,
    tilt: ZERO_TILT,
    async detectTiltSensor() {
      hasTiltSensor = await tiltSensor.isAvailable();
      updateAvailability();
    },
    pressPad,
    releasePad,
    interruptDriving,
  }));

  const tiltReader = createTiltReader(tiltSensor, {
    onTilt: (tilt) => store.setState({ tilt }),
    onSampleTimeout: () => interruptDriving({ key: 'drive.sensorTimeout' }),
    onOrientationError: reporter.reportError,
  });

  function canDrive(): boolean {
    const { isAppActive, isRemoteFocused } = lifecycle.getState();
    return isAppActive && isRemoteFocused && store.getState().blockReason === undefined;
  }

  function pressPad(side: PadSide): void {
    const client = session.getState().getClient();
    const heldPads = { ...store.getState().heldPads, [side]: true };
    store.setState({ heldPads });
    if (!client || !canDrive() || store.getState().requiresRelease) return interruptDriving();
    store.setState({ failureMessage: undefined });
    tiltReader.startReading();
    if (heldPads.left && heldPads.right && !activeDrive) startDriving(client);
  }

  function releasePad(side: PadSide): void {
    stopDriving();
    const heldPads = { ...store.getState().heldPads, [side]: false };
    if (isAnyPadHeld(heldPads)) store.setState({ heldPads });
    else resetPads();
  }

  function resetPads(): void {
    tiltReader.stopReading();
    store.setState({ heldPads: NO_HELD_PADS, requiresRelease: false, tilt: ZERO_TILT });
  }

  function startDriving(client: RobotClient): void {
    // Playback halts its running pose during this update, so that stop precedes the first drive.
    store.setState({ isDriving: true });
    const endLoop = startDriveLoop(
      client,
      () => computeVelocity(tiltReader.getTilt(), preferences.getState().speedMode),
      (error) => interruptDriving(describeError(error)),
    );
    activeDrive = { client, endLoop };
    haptics.playFeedback('driveStart').catch(reporter.reportError);
  }

  function stopDriving(): void {
    if (!activeDrive) return;
    activeDrive.endLoop();
    activeDrive.client.stopMotion().catch(messages.getState().handleError);
    activeDrive = undefined;
    store.setState({ isDriving: false });
    haptics.playFeedback('driveStop').catch(reporter.reportError);
  }

  function interruptDriving(failureMessage?: LocalizedText): void {
    stopDriving();
    tiltReader.stopReading();
    const { heldPads } = store.getState();
    store.setState({ requiresRelease: isAnyPadHeld(heldPads), tilt: ZERO_TILT });
    if (failureMessage) store.setState({ failureMessage });
  }

  function updateAvailability(): void {
    store.setState({ blockReason: getDriveBlockReason(dependencies, hasTiltSensor) });
    if (!canDrive()) interruptDriving();
    tiltReader.setSensorEnabled(canDrive());
    // An unmounted pad reports no release.
    if (!lifecycle.getState().isRemoteFocused) resetPads();
    if (!session.getState().client) store.setState({ failureMessage: undefined });
  }

  session.subscribe(updateAvailability);
  power.subscribe(updateAvailability);
  camera.subscribe(updateAvailability);
  lifecycle.subscribe(updateAvailability);

  return store;
}
