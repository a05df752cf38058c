import { MAX_TRANSFER_MS } from './frameWidthSelector';

/** A drive's acknowledgement can wait as long as a frame takes, and must arrive within 700 ms. */
const MAX_FRAME_DURATION_MS = 600;

interface FrameSample {
  durationMs: number;
  /** `durationMs` less one round trip. */
  transferMs: number;
  isSmallestWidth: boolean;
}

/** Decides from the latest two frames whether the link can carry frames and a drive together. */
export interface LinkMonitor {
  isTooSlowForDriving: () => boolean;
  addSample: (sample: FrameSample) => void;
  addFailure: () => void;
}

export function createLinkMonitor(): LinkMonitor {
  let isTooSlow = false;
  /** If so, one slow frame is more likely a stall than a lower bit rate. */
  let hasHeadroom = false;

  function addFailure(): void {
    isTooSlow = !hasHeadroom;
    hasHeadroom = false;
  }

  function addSample({ durationMs, transferMs, isSmallestWidth }: FrameSample): void {
    if (isSmallestWidth && durationMs > MAX_FRAME_DURATION_MS) return addFailure();
    isTooSlow = false;
    hasHeadroom = !isSmallestWidth || transferMs <= MAX_TRANSFER_MS;
  }

  return { isTooSlowForDriving: () => isTooSlow, addSample, addFailure };
}
