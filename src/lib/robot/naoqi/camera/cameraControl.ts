import { rejectOnAbort, runOnAbort } from '@/lib/abortSignals';

import { subscribeToCamera } from './cameraSubscription';
import { endedSubscriberNames, removeStaleSubscriptions } from './staleSubscriptions';
import type { CameraFrame, RobotCamera, VideoSource } from '../../robotCamera';
import { COMMAND_TIMEOUT_MS, CONNECT_TIMEOUT_MS } from '../../robotClient';
import { RobotError } from '../../robotError';
import type { NaoqiService, OpenNaoqiConnection } from '../naoqiConnection';

interface SourceOptions {
  frameWidths: VideoSource['frameWidths'];
  timeoutMs: number;
}

/** The transfer takes 10 s at 1 Mbit/s. */
const STILL_OPTIONS: SourceOptions = { frameWidths: [640], timeoutMs: 25_000 };
const STREAM_OPTIONS: SourceOptions = {
  frameWidths: [80, 160, 320],
  timeoutMs: COMMAND_TIMEOUT_MS,
};

interface VideoConnection {
  video: NaoqiService;
  closeConnection: () => void;
}

/**
 * Gives each still picture and each stream one connection of its own, so that control replies do
 * not queue behind a frame. When `closeSignal` aborts, a pending frame rejects at once and its
 * connection still unsubscribes.
 */
export function createCameraControl(
  openConnection: OpenNaoqiConnection,
  closeSignal: AbortSignal,
): Required<RobotCamera> {
  async function openSource(options: SourceOptions, endSignal: AbortSignal): Promise<VideoSource> {
    const { frameWidths, timeoutMs } = options;
    const signal = AbortSignal.any([closeSignal, endSignal]);
    if (signal.aborted) throw createClosedError();
    const { video, closeConnection } = await connectToVideoDevice(openConnection, signal);

    // A failed cleanup is repeated with the next source, so its error is not needed.
    const cleanup = Promise.allSettled([removeStaleSubscriptions(video)]);
    const subscription = subscribeToCamera(video, frameWidths[0]);
    runOnAbort(signal, () => {
      void Promise.allSettled([cleanup, subscription.endSubscription()]).then(closeConnection);
    });
    return {
      frameWidths,
      fetchFrame: (width) =>
        rejectOnAbort(subscription.fetchFrame(width, timeoutMs), signal, createClosedError),
    };
  }

  async function getImage(): Promise<CameraFrame> {
    const controller = new AbortController();
    try {
      const source = await openSource(STILL_OPTIONS, controller.signal);
      return await source.fetchFrame(source.frameWidths[0]);
    } finally {
      controller.abort();
    }
  }

  async function cleanUpAfterLinkLoss(): Promise<void> {
    const { video, closeConnection } = await connectToVideoDevice(openConnection, closeSignal);
    await removeStaleSubscriptions(video).finally(closeConnection);
  }

  if (endedSubscriberNames.size > 0) void Promise.allSettled([cleanUpAfterLinkLoss()]);

  return { getImage, openVideoSource: (signal) => openSource(STREAM_OPTIONS, signal) };
}

/** `signal` aborts the attempt and has no effect on an open connection. */
async function connectToVideoDevice(
  openConnection: OpenNaoqiConnection,
  signal: AbortSignal,
): Promise<VideoConnection> {
  const attempt = new AbortController();
  const timer = setTimeout(() => attempt.abort(), CONNECT_TIMEOUT_MS);
  const removeAbortListener = runOnAbort(signal, () => attempt.abort());
  try {
    const { lookUpService, closeConnection } = await openConnection(attempt.signal);
    runOnAbort(attempt.signal, closeConnection);
    return { video: await lookUpService('ALVideoDevice'), closeConnection };
  } catch (error) {
    if (signal.aborted) throw createClosedError();
    if (attempt.signal.aborted) {
      throw new RobotError(
        'timeout',
        `No camera connection within timeoutMs=${CONNECT_TIMEOUT_MS}`,
      );
    }
    attempt.abort();
    throw error;
  } finally {
    clearTimeout(timer);
    removeAbortListener();
  }
}

function createClosedError(): RobotError {
  return new RobotError('disconnected', 'Connection closed, method=getImageRemote');
}
