import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 33;

/** Returns the time since mount, updated 30 times a second until it reaches `durationSec`. */
export function useElapsedSec(durationSec: number): number {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const currentSec = Math.min((Date.now() - startTimeMs) / 1000, durationSec);
      setElapsedSec(currentSec);
      if (currentSec === durationSec) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSec]);

  return elapsedSec;
}
