import type { CameraFrame, VideoSource } from '@/lib/robot/robotCamera';
import type { RobotClient } from '@/lib/robot/robotClient';
import { getMonotonicTimeMs, waitForDuration } from '@/lib/timers';

import { createFrameWidthSelector } from './frameWidthSelector';

/** Limits the load on the robot and the phone when the link is fast. */
const MIN_FRAME_INTERVAL_MS = 100;
/** A drive's acknowledgement can wait as long as a frame takes, and must arrive within 700 ms. */
const MAX_FRAME_DURATION_WHILE_DRIVING_MS = 500;
/** One slow frame can be a stall, which says nothing about the next. */
const SLOW_LINK_FRAME_COUNT = 2;
const FRAMES_PER_ROUND_TRIP_SAMPLE = 10;
/** Each attempt opens a connection, whose handshake blocks a Pepper's gateway. */
const RETRY_DELAY_MS = 2000;

export type CameraClient = Pick<RobotClient, 'openVideoSource' | 'sendPing'> &
  Required<Pick<RobotClient, 'getImage'>>;

export interface LiveStreamOptions {
  /** Whether a drive is running or about to start. */
  isPadHeld: () => boolean;
  isOtherFrameInFlight: () => boolean;
  /** `requestedAtMs` is on the monotonic clock. The next request waits for the result. */
  onFrame: (frame: CameraFrame, requestedAtMs: number) => Promise<void>;
  /** Frames are held back until the pads are released. */
  onHold: () => void;
  /** The stream tries again by itself. */
  onError: (error: unknown) => void;
}

export function hasCamera(client: RobotClient): client is RobotClient & CameraClient {
  return client.getImage !== undefined;
}

/** Fetches frames one at a time until `signal` aborts. */
export async function runLiveStream(
  client: CameraClient,
  options: LiveStreamOptions,
  signal: AbortSignal,
): Promise<void> {
  let minRoundTripMs = Infinity;
  /**
   * The consecutive frames that failed, or were too slow for driving at the smallest width. The
   * initial value lets the first frame decide alone.
   */
  let slowFrameCount = SLOW_LINK_FRAME_COUNT - 1;

  async function sampleRoundTrip(): Promise<void> {
    const sentAtMs = getMonotonicTimeMs();
    await client.sendPing();
    minRoundTripMs = Math.min(minRoundTripMs, getElapsedMs(sentAtMs));
  }

  async function openSource(sourceSignal: AbortSignal): Promise<VideoSource> {
    if (!client.openVideoSource) return { frameWidths: [640], fetchFrame: () => client.getImage() };
    const [source] = await Promise.all([client.openVideoSource(sourceSignal), sampleRoundTrip()]);
    return source;
  }

  async function waitUntilLinkIsFree(): Promise<void> {
    while (!signal.aborted) {
      const isHeld = slowFrameCount >= SLOW_LINK_FRAME_COUNT && options.isPadHeld();
      if (isHeld) options.onHold();
      else if (!options.isOtherFrameInFlight()) return;
      await waitForDuration(MIN_FRAME_INTERVAL_MS, signal);
    }
  }

  async function fetchFrames({ frameWidths, fetchFrame }: VideoSource): Promise<void> {
    const widthSelector = createFrameWidthSelector(frameWidths);
    for (let frameNumber = 1; ; frameNumber += 1) {
      await waitUntilLinkIsFree();
      if (signal.aborted) return;
      if (frameWidths.length > 1 && frameNumber % FRAMES_PER_ROUND_TRIP_SAMPLE === 0) {
        // The heartbeat reports a ping that fails.
        void Promise.allSettled([sampleRoundTrip()]);
      }

      const width = widthSelector.getWidth();
      const requestedAtMs = getMonotonicTimeMs();
      const frame = await fetchFrame(width);
      if (signal.aborted) return;

      const durationMs = getElapsedMs(requestedAtMs);
      const isSlow = width === frameWidths[0] && durationMs > MAX_FRAME_DURATION_WHILE_DRIVING_MS;
      slowFrameCount = isSlow ? slowFrameCount + 1 : 0;
      widthSelector.addSample(durationMs - minRoundTripMs);
      await options.onFrame(frame, requestedAtMs);
      await waitForDuration(MIN_FRAME_INTERVAL_MS - getElapsedMs(requestedAtMs), signal);
    }
  }

  while (!signal.aborted) {
    const sourceController = new AbortController();
    try {
      await fetchFrames(await openSource(AbortSignal.any([signal, sourceController.signal])));
    } catch (error) {
      sourceController.abort();
      slowFrameCount += 1;
      if (!signal.aborted) options.onError(error);
      await waitForDuration(RETRY_DELAY_MS, signal);
    }
  }
}

function getElapsedMs(startedAtMs: number): number {
  return getMonotonicTimeMs() - startedAtMs;
}
