import type { Unsubscribe } from '@/lib/emitter';
import type { AppServices, Tilt, TiltReading } from '@/lib/services';
import { createWatchdog, getMonotonicTimeMs } from '@/lib/timers';

import {
  getTiltFromNeutral,
  isInDeadZone,
  isInDrivingZone,
  isInStartZone,
  type NeutralAngle,
} from './tiltZones';

const MAX_SAMPLE_GAP_MS = 500;

export const ZERO_TILT: Tilt = { pitchDeg: 0, rollDeg: 0 };

export type OrientationFault = 'portrait' | 'sideUnknown';

interface TiltReaderOptions {
  getNeutralAngle: () => NeutralAngle;
  onSampleGap: () => void;
  onOrientationFaultChange: () => void;
}

export interface TiltReader {
  /** Runs the sensor ahead of a pad press, so that the attitude is known by then. */
  setSensorEnabled: (isEnabled: boolean) => void;
  /** Lasts while the sensor runs: a phone still tilted after a drive would rotate the screen. */
  lockOrientation: () => void;
  /** Decides from the present attitude whether the phone must be leveled first. */
  startSteering: () => void;
  /** Returns the latest tilt from neutral. */
  getTilt: () => Tilt;
  /** Returns the tilt to drive by, or undefined until the phone has entered the dead zone. */
  getSteeringTilt: () => Tilt | undefined;
  getOrientationFault: () => OrientationFault | undefined;
  hasSampleGap: () => boolean;
}

export function createTiltReader(
  { tiltSensor, reporter }: Pick<AppServices, 'tiltSensor' | 'reporter'>,
  { getNeutralAngle, onSampleGap, onOrientationFaultChange }: TiltReaderOptions,
): TiltReader {
  const watchdog = createWatchdog(MAX_SAMPLE_GAP_MS, onSampleGap);
  let unsubscribe: Unsubscribe | undefined;
  let isOrientationLocked = false;
  let reading: TiltReading | undefined;
  let readAtMs = 0;
  let needsLeveling = true;

  function getMeasuredTilt(): Tilt | undefined {
    if (reading?.status !== 'measured') return undefined;
    return getTiltFromNeutral(reading.tilt, getNeutralAngle());
  }

  function getOrientationFault(): OrientationFault | undefined {
    const status = reading?.status;
    return status === 'portrait' || status === 'sideUnknown' ? status : undefined;
  }

  /** After the JavaScript thread was blocked, samples and other timers run before the watchdog. */
  function hasSampleGap(): boolean {
    return getMonotonicTimeMs() - readAtMs >= MAX_SAMPLE_GAP_MS;
  }

  function restartGapTimer(): void {
    readAtMs = getMonotonicTimeMs();
    watchdog.restartTimer();
  }

  function handleReading(nextReading: TiltReading): void {
    if (hasSampleGap()) onSampleGap();
    restartGapTimer();
    const previousFault = getOrientationFault();
    reading = nextReading;

    const tilt = getMeasuredTilt();
    if (!tilt || !isInDrivingZone(tilt)) needsLeveling = true;
    else if (isInDeadZone(tilt)) needsLeveling = false;

    if (getOrientationFault() === previousFault) return;
    setOrientationLocked(false);
    onOrientationFaultChange();
  }

  function setOrientationLocked(isLocked: boolean): void {
    if (isLocked === isOrientationLocked) return;
    isOrientationLocked = isLocked;
    const change = isLocked ? tiltSensor.lockOrientation() : tiltSensor.unlockOrientation();
    change.catch(reporter.reportError);
  }

  return {
    setSensorEnabled(isEnabled) {
      if (isEnabled && !unsubscribe) {
        restartGapTimer();
        unsubscribe = tiltSensor.subscribeToTilt(handleReading);
      } else if (!isEnabled && unsubscribe) {
        unsubscribe();
        unsubscribe = undefined;
        reading = undefined;
        watchdog.stopTimer();
        setOrientationLocked(false);
      }
    },
    lockOrientation: () => setOrientationLocked(true),
    startSteering() {
      const tilt = getMeasuredTilt();
      needsLeveling = !tilt || !isInStartZone(tilt);
    },
    getTilt: () => getMeasuredTilt() ?? ZERO_TILT,
    getSteeringTilt: () => (needsLeveling || hasSampleGap() ? undefined : getMeasuredTilt()),
    getOrientationFault,
    hasSampleGap,
  };
}
