import type { Tilt, TiltReading, TiltSensor } from '@/lib/services';
import { createWatchdog } from '@/lib/timers';

import { DRIVE_INTERVAL_MS } from './driveLoop';

const SAMPLE_TIMEOUT_MS = 500;

export const ZERO_TILT: Tilt = { pitchDeg: 0, rollDeg: 0 };

interface TiltReaderListeners {
  /** Called at 10 Hz while reading. */
  onTilt: (tilt: Tilt) => void;
  onSampleTimeout: () => void;
  onOrientationError: (error: unknown) => void;
}

export interface TiltReader {
  /** Runs the sensor ahead of `startReading`, so its filter has settled when a pad is pressed. */
  setSensorEnabled: (isEnabled: boolean) => void;
  /** Locks the screen orientation and takes the neutral pitch from the next sample. */
  startReading: () => void;
  stopReading: () => void;
  /** Returns the latest tilt, with its pitch measured from the neutral pitch. */
  getTilt: () => Tilt;
}

export function createTiltReader(sensor: TiltSensor, listeners: TiltReaderListeners): TiltReader {
  let unsubscribe: (() => void) | undefined;
  let interval: ReturnType<typeof setInterval> | undefined;
  let neutralPitchDeg: number | undefined;
  let tilt = ZERO_TILT;
  const watchdog = createWatchdog(SAMPLE_TIMEOUT_MS, listeners.onSampleTimeout);

  function handleSample(reading: TiltReading): void {
    if (interval === undefined || reading.status !== 'measured') return;
    const sample = reading.tilt;
    watchdog.restartTimer();
    // A phone is held 30-45° toward the face, which measured from level would be full reverse.
    neutralPitchDeg ??= Math.min(sample.pitchDeg, 0);
    tilt = { pitchDeg: sample.pitchDeg - neutralPitchDeg, rollDeg: sample.rollDeg };
  }

  return {
    setSensorEnabled(isEnabled) {
      if (isEnabled) {
        unsubscribe ??= sensor.subscribeToTilt(handleSample);
      } else if (unsubscribe) {
        unsubscribe();
        unsubscribe = undefined;
        // Not in stopReading: a phone still tilted forward would rotate to the other landscape side.
        sensor.unlockOrientation().catch(listeners.onOrientationError);
      }
    },
    startReading() {
      if (interval !== undefined) return;
      interval = setInterval(() => listeners.onTilt(tilt), DRIVE_INTERVAL_MS);
      watchdog.restartTimer();
      sensor.lockOrientation().catch(listeners.onOrientationError);
    },
    stopReading() {
      if (interval === undefined) return;
      clearInterval(interval);
      watchdog.stopTimer();
      interval = undefined;
      neutralPitchDeg = undefined;
      tilt = ZERO_TILT;
    },
    getTilt: () => tilt,
  };
}
