import { createEmitter } from '@/lib/emitter';
import type { Tilt, TiltReading, TiltSensor } from '@/lib/services';

const SAMPLE_INTERVAL_MS = 40;

export interface FakeTiltSensor extends TiltSensor {
  setTilt: (tilt: Partial<Tilt>) => void;
  /** A stalled sensor emits no samples. */
  setStalled: (isStalled: boolean) => void;
  isOrientationLocked: () => boolean;
  getListenerCount: () => number;
}

/** Like the device's sensor, emits samples only while the orientation is locked. */
export function createFakeTiltSensor(): FakeTiltSensor {
  const samples = createEmitter<TiltReading>();
  let tilt: Tilt = { pitchDeg: 0, rollDeg: 0 };
  let isStalled = false;
  let listenerCount = 0;
  let interval: ReturnType<typeof setInterval> | undefined;

  function emitSample(): void {
    if (interval !== undefined && !isStalled) samples.emit({ status: 'measured', tilt });
  }

  return {
    isAvailable: () => Promise.resolve(true),
    subscribeToTilt(listener) {
      const unsubscribe = samples.subscribe(listener);
      listenerCount += 1;
      return () => {
        unsubscribe();
        listenerCount -= 1;
      };
    },
    lockOrientation() {
      interval ??= setInterval(emitSample, SAMPLE_INTERVAL_MS);
      emitSample();
      return Promise.resolve();
    },
    unlockOrientation() {
      clearInterval(interval);
      interval = undefined;
      return Promise.resolve();
    },
    setTilt(nextTilt) {
      tilt = { pitchDeg: 0, rollDeg: 0, ...nextTilt };
      emitSample();
    },
    setStalled(nextIsStalled) {
      isStalled = nextIsStalled;
    },
    isOrientationLocked: () => interval !== undefined,
    getListenerCount: () => listenerCount,
  };
}
