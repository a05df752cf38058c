import type { CameraFrame, VideoSource } from '@/lib/robot/robotCamera';
import type { RobotLink } from '@/lib/robot/robotClient';
import { getMonotonicTimeMs, waitForDuration } from '@/lib/timers';

import { createFrameWidthSelector } from './frameWidthSelector';
import { createLinkMonitor } from './linkMonitor';

/** Limits the load on the robot and the phone when the link is fast. */
const MIN_FRAME_INTERVAL_MS = 100;
/** A frame that is requested in a shorter gap between two drives would pause the second. */
const HOLD_AFTER_RELEASE_MS = 500;
const FRAMES_PER_ROUND_TRIP_SAMPLE = 10;
/** Each attempt opens a connection, whose handshake blocks a Pepper's gateway. */
const RETRY_DELAY_MS = 2000;

export type CameraClient = Pick<RobotLink, 'openVideoSource' | 'sendPing'> &
  Required<Pick<RobotLink, 'getImage'>>;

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

export function hasCamera(client: RobotLink): client is RobotLink & CameraClient {
  return client.getImage !== undefined;
}

/** Fetches frames one at a time until `signal` aborts. */
export async function runLiveStream(
  client: CameraClient,
  options: LiveStreamOptions,
  signal: AbortSignal,
): Promise<void> {
  const linkMonitor = createLinkMonitor();
  let minRoundTripMs: number | undefined;
  let holdEndsAtMs = 0;

  async function sampleRoundTrip(): Promise<void> {
    const sentAtMs = getMonotonicTimeMs();
    await client.sendPing();
    minRoundTripMs = Math.min(minRoundTripMs ?? Infinity, getElapsedMs(sentAtMs));
  }

  async function openSource(sourceSignal: AbortSignal): Promise<VideoSource> {
    if (!client.openVideoSource) return { frameWidths: [640], fetchFrame: () => client.getImage() };
    return client.openVideoSource(sourceSignal);
  }

  async function waitUntilLinkIsFree(): Promise<void> {
    while (!signal.aborted) {
      if (linkMonitor.isTooSlowForDriving() && options.isPadHeld()) {
        holdEndsAtMs = getMonotonicTimeMs() + HOLD_AFTER_RELEASE_MS;
      }
      if (getMonotonicTimeMs() < holdEndsAtMs) options.onHold();
      else if (!options.isOtherFrameInFlight()) return;
      await waitForDuration(MIN_FRAME_INTERVAL_MS, signal);
    }
  }

  async function fetchFrames({ frameWidths, fetchFrame }: VideoSource): Promise<void> {
    const widthSelector = createFrameWidthSelector(frameWidths);
    for (let frameIndex = 0; ; frameIndex += 1) {
      await waitUntilLinkIsFree();
      if (signal.aborted) return;
      if (frameIndex % FRAMES_PER_ROUND_TRIP_SAMPLE === 0) {
        // The heartbeat reports a ping that fails.
        void Promise.allSettled([sampleRoundTrip()]);
      }

      const width = widthSelector.getWidth();
      const requestedAtMs = getMonotonicTimeMs();
      const frame = await fetchFrame(width);
      if (signal.aborted) return;

      const durationMs = getElapsedMs(requestedAtMs);
      const transferMs = durationMs - (minRoundTripMs ?? 0);
      linkMonitor.addSample({ durationMs, transferMs, isSmallestWidth: width === frameWidths[0] });
      widthSelector.addSample(transferMs);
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
      linkMonitor.addFailure();
      if (!signal.aborted) options.onError(error);
      await waitForDuration(RETRY_DELAY_MS, signal);
    }
  }
}

function getElapsedMs(startedAtMs: number): number {
  return getMonotonicTimeMs() - startedAtMs;
}
