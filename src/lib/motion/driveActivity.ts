import {
  isAnyPadHeld,
  type PadSide,
  type PadState,
  RELEASED_PADS,
  requirePadRelease,
  setPadHeld,
} from '@/lib/drive/pads';
import { type TiltReader, ZERO_TILT } from '@/lib/drive/tiltReader';
import { computeVelocity, type SpeedMode, ZERO_VELOCITY } from '@/lib/drive/velocity';
import type { Velocity } from '@/lib/robot/robotClient';
import type { AppServices, HapticEvent, Tilt } from '@/lib/services';

import type { Actuators } from './actuators';
import { DRIVE_INTERVAL_MS } from './wheelControl';

export interface DriveState {
  pads: PadState;
  /** Both pads are held in every phase but `idle`. `paused` waits for a stalled link. */
  phase: 'idle' | 'leveling' | 'steering' | 'paused';
  /** From neutral, and updated at 10 Hz while a pad is held. */
  tilt: Tilt;
  velocity: Velocity;
}

interface DriveOptions {
  services: Pick<AppServices, 'haptics' | 'reporter'>;
  tiltReader: TiltReader;
  getSpeedMode: () => SpeedMode;
  /** The robot refused a command, or a pause timed out. */
  onError: (error: unknown) => void;
  onChange: () => void;
}

export interface DriveActivity {
  getState: () => DriveState;
  isDriving: () => boolean;
  /** Returns whether the pads now ask for a drive. */
  pressPad: (side: PadSide) => boolean;
  releasePad: (side: PadSide) => void;
  /** Ignores the pads until both have been lifted. */
  requireRelease: () => void;
  startDrive: (actuators: Actuators) => void;
  /** Returns whether there was a drive. Sends nothing. */
  endDrive: () => boolean;
}

/** Turns the pads and the tilt into `drive` commands, and pauses them while the link is stalled. */
export function createDriveActivity(options: DriveOptions): DriveActivity {
  const { services, tiltReader, getSpeedMode, onError, onChange } = options;
  let pads = RELEASED_PADS;
  let drive: { actuators: Actuators } | undefined;
  let displayInterval: ReturnType<typeof setInterval> | undefined;

  function playFeedback(event: HapticEvent): void {
    services.haptics.playFeedback(event).catch(services.reporter.reportError);
  }

  function setPads(nextPads: PadState): void {
    pads = nextPads;
    clearInterval(displayInterval);
    if (isAnyPadHeld(pads) && !pads.requiresRelease) {
      displayInterval = setInterval(onChange, DRIVE_INTERVAL_MS);
    }
    onChange();
  }

  function startLoop(actuators: Actuators): void {
    actuators.wheels.startLoop({
      getVelocity: () => computeVelocity(tiltReader.getSteeringTilt() ?? ZERO_TILT, getSpeedMode()),
      onStall: () => void pauseDrive(actuators),
      onError,
    });
    playFeedback('driveStart');
    onChange();
  }

  async function pauseDrive(actuators: Actuators): Promise<void> {
    const pausedDrive = drive;
    actuators.wheels.endLoop();
    const stop = actuators.pauseWheels();
    playFeedback('driveStop');
    onChange();
    try {
      await Promise.all([...actuators.wheels.getPendingCommands(), stop]);
      if (drive === pausedDrive) startLoop(actuators);
    } catch (error) {
      if (drive === pausedDrive) onError(error);
    }
  }

  function getPhase(): DriveState['phase'] {
    if (!drive) return 'idle';
    if (!drive.actuators.wheels.isLoopRunning()) return 'paused';
    return tiltReader.getSteeringTilt() ? 'steering' : 'leveling';
  }

  return {
    getState: () => ({
      pads,
      phase: getPhase(),
      tilt: isAnyPadHeld(pads) ? tiltReader.getTilt() : ZERO_TILT,
      velocity: drive?.actuators.wheels.getDrivenVelocity() ?? ZERO_VELOCITY,
    }),
    isDriving: () => drive !== undefined,
    pressPad(side) {
      setPads(setPadHeld(pads, side, true));
      return pads.left && pads.right && !pads.requiresRelease && !drive;
    },
    releasePad: (side) => setPads(setPadHeld(pads, side, false)),
    requireRelease: () => setPads(requirePadRelease(pads)),
    startDrive(actuators) {
      drive = { actuators };
      tiltReader.startSteering();
      startLoop(actuators);
    },
    endDrive() {
      if (!drive) return false;
      drive.actuators.wheels.endLoop();
      drive = undefined;
      playFeedback('driveStop');
      return true;
    },
  };
}
