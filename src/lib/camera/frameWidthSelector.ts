import type { VideoSource } from '@/lib/robot/robotCamera';

/** A frame delays the replies behind it by its transfer time, 550 ms at 40 % of the bit rate. */
export const MAX_TRANSFER_MS = 220;
/** Lower than the maximum, so that a steady link does not alternate between two widths. */
const UPGRADE_TRANSFER_MS = 180;
const UPGRADE_FRAME_COUNT = 3;

export interface FrameWidthSelector {
  getWidth: () => number;
  /** `transferMs` is what a frame of the current width took beyond one round trip. */
  addSample: (transferMs: number) => void;
}

/** Starts at the smallest width, steps down after one slow frame and up after several fast ones. */
export function createFrameWidthSelector(widths: VideoSource['frameWidths']): FrameWidthSelector {
  let [width] = widths;
  let fastFrameCount = 0;

  function addSample(transferMs: number): void {
    const index = widths.indexOf(width);
    const largerWidth = widths[index + 1] ?? width;
    const largerTransferMs = transferMs * (largerWidth / width) ** 2;
    fastFrameCount = largerTransferMs <= UPGRADE_TRANSFER_MS ? fastFrameCount + 1 : 0;

    if (transferMs > MAX_TRANSFER_MS) {
      width = widths[index - 1] ?? width;
    } else if (fastFrameCount === UPGRADE_FRAME_COUNT) {
      width = largerWidth;
      fastFrameCount = 0;
    }
  }

  return { getWidth: () => width, addSample };
}
