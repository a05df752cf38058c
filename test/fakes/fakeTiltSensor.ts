import type { Tilt, TiltReading, TiltSensor } from '@/lib/services';

const SAMPLE_INTERVAL_MS = 40;

export interface FakeTiltSensor extends TiltSensor {
  setTilt: (tilt: Partial<Tilt>) => void;
  setReading: (reading: TiltReading) => void;
  /** A stalled sensor emits no samples. */
  setStalled: (isStalled: boolean) => void;
  isOrientationLocked: () => boolean;
  isRunning: () => boolean;
}

export function createFakeTiltSensor(): FakeTiltSensor {
  let reading: TiltReading = { status: 'measured', tilt: { pitchDeg: 0, rollDeg: 0 } };
  let currentListener: ((reading: TiltReading) => void) | undefined;
  let isStalled = false;
  let isOrientationLocked = false;

  function emitReading(): void {
    if (!isStalled) currentListener?.(reading);
  }

  function setReading(nextReading: TiltReading): void {
    reading = nextReading;
    emitReading();
  }

  return {
    isAvailable: async () => true,
    subscribeToTilt(listener) {
      const interval = setInterval(emitReading, SAMPLE_INTERVAL_MS);
      currentListener = listener;
      return () => {
        clearInterval(interval);
        currentListener = undefined;
      };
    },
    async lockOrientation() {
      isOrientationLocked = true;
    },
    async unlockOrientation() {
      isOrientationLocked = false;
    },
    setTilt: (tilt) =>
      setReading({ status: 'measured', tilt: { pitchDeg: 0, rollDeg: 0, ...tilt } }),
    setReading,
    setStalled(nextIsStalled) {
      isStalled = nextIsStalled;
    },
    isOrientationLocked: () => isOrientationLocked,
    isRunning: () => currentListener !== undefined,
  };
}
