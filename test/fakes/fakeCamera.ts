import { RobotError } from '@/lib/robot/robotError';

/** A raw frame's size on a Pepper's gateway. */
const BYTES_PER_PIXEL = 4;

function waitMs(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The camera members of a client whose link is on simulated time. Needs fake timers. */
export function createFakeCamera({
  roundTripMs = 40,
  megabitsPerSec = 5,
  jpegSizeBytes = 50_000,
  hasVideoSource = false,
} = {}) {
  async function transferFrame(width: number, sizeBytes: number) {
    const takenAt = new Date().toISOString();
    const uri = camera.fixedUri ?? `frame-${camera.requestedWidths.length + 1}`;
    const durationMs =
      roundTripMs + camera.stallMs + (sizeBytes * 8) / camera.megabitsPerSec / 1000;
    camera.requestedWidths.push(width);
    camera.stallMs = 0;
    camera.inFlightCount += 1;
    camera.maxInFlightCount = Math.max(camera.maxInFlightCount, camera.inFlightCount);
    await waitMs(durationMs);
    camera.inFlightCount -= 1;
    if (camera.isRefusing) throw new RobotError('refused', 'The fake camera refused a frame');
    return { uri, width, height: width * 0.75, takenAt };
  }

  async function openVideoSource(signal: AbortSignal) {
    camera.sourceSignals.push(signal);
    return {
      frameWidths: [80, 160, 320],
      fetchFrame: (width: number) => transferFrame(width, width * width * 0.75 * BYTES_PER_PIXEL),
    };
  }

  const camera = {
    megabitsPerSec,
    /** Delays the next frame only. */
    stallMs: 0,
    isRefusing: false,
    fixedUri: undefined as string | undefined,
    requestedWidths: [] as number[],
    sourceSignals: [] as AbortSignal[],
    inFlightCount: 0,
    maxInFlightCount: 0,
    client: {
      sendPing: () => waitMs(roundTripMs),
      getImage: () => transferFrame(640, jpegSizeBytes),
      openVideoSource: hasVideoSource ? openVideoSource : undefined,
    },
  };
  return camera;
}
