import { createEmitter } from '@/lib/emitter';
import type { Tilt, TiltReading, TiltSensor } from '@/lib/services';

const KEY_TILT_DEG = 20;
const SAMPLE_INTERVAL_MS = 20;

declare global {
  /** Sets the tilt from the browser console or a test. Arrow keys add to it. */
  var setDevTilt: (tilt: Tilt) => void;
}

/** Returns a sensor that tilts by `KEY_TILT_DEG` while an arrow key is held. */
export function createKeyboardTiltSensor(): TiltSensor {
  const samples = createEmitter<TiltReading>();
  const heldKeys = new Set<string>();
  let baseTilt: Tilt = { pitchDeg: 0, rollDeg: 0 };

  function getKeyTiltDeg(positiveKey: string, negativeKey: string): number {
    return KEY_TILT_DEG * (Number(heldKeys.has(positiveKey)) - Number(heldKeys.has(negativeKey)));
  }

  function emitSample(): void {
    const tilt = {
      pitchDeg: baseTilt.pitchDeg + getKeyTiltDeg('ArrowUp', 'ArrowDown'),
      rollDeg: baseTilt.rollDeg + getKeyTiltDeg('ArrowRight', 'ArrowLeft'),
    };
    samples.emit({ status: 'measured', tilt });
  }

  window.addEventListener('keydown', ({ key }) => heldKeys.add(key), { capture: true });
  window.addEventListener('keyup', ({ key }) => heldKeys.delete(key), { capture: true });
  // A window without focus receives no keyup.
  window.addEventListener('blur', () => heldKeys.clear());
  globalThis.setDevTilt = (tilt) => {
    baseTilt = tilt;
  };
  setInterval(emitSample, SAMPLE_INTERVAL_MS);

  return {
    isAvailable: async () => true,
    subscribeToTilt: samples.subscribe,
    lockOrientation: () => Promise.resolve(),
    unlockOrientation: () => Promise.resolve(),
  };
}
