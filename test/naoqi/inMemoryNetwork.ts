import { type Gateway, isOriginAllowed } from '../../dev/simulator/gateway/gateway';
import type { GatewaySession } from '../../dev/simulator/gateway/gatewaySession';

/** Carries one WebSocket. Each function calls `deliver` on arrival at the other end. */
export interface Transport {
  sendToRobot: (deliver: () => void, frame?: string) => void;
  sendToPhone: (deliver: () => void, frame?: string) => void;
  sendClose: (deliver: () => void) => void;
}

export interface InMemoryNetwork {
  oneWayDelayMs: number;
  /** Loses everything that is sent from now on, without telling either end. */
  isCut: boolean;
  /** Returns the messages that the client receives in place of `frame`. */
  rewriteFrame: (frame: string) => unknown[];
  /** The default applies `oneWayDelayMs` and `isCut`. `onReset` closes both ends at once. */
  openTransport: (onReset: () => void) => Transport;
  /** Everything that the client has written, including frames that were lost. */
  sentFrames: string[];
  receivedByteCount: number;
  openSockets: Set<{ onmessage?: (event: { data: unknown }) => void; onclose?: () => void }>;
}

/** Replaces the global `fetch` and `WebSocket` with ones that reach `gateway` through timers. */
export function installInMemoryNetwork(gateway: Gateway, oneWayDelayMs: number): InMemoryNetwork {
  const network: InMemoryNetwork = {
    oneWayDelayMs,
    isCut: false,
    rewriteFrame: (frame) => [frame],
    openTransport: () => ({
      sendToRobot: scheduleDelivery,
      sendToPhone: scheduleDelivery,
      sendClose: scheduleDelivery,
    }),
    sentFrames: [],
    receivedByteCount: 0,
    openSockets: new Set(),
  };

  function scheduleDelivery(deliver: () => void) {
    if (!network.isCut) setTimeout(deliver, network.oneWayDelayMs);
  }

  class InMemoryWebSocket {
    onmessage?: (event: { data: unknown }) => void;
    onclose?: () => void;
    private session?: GatewaySession;
    private transport = network.openTransport(() => {
      this.session?.handleClose();
      this.onclose?.();
    });

    constructor(url: string) {
      network.openSockets.add(this);
      // As on Android, Origin keeps a default port that is in the URL, and Host omits it.
      const origin = `http://${url.split('/')[2]}`;
      const { host, pathname } = new URL(url);
      const { sendToRobot, sendToPhone } = this.transport;
      sendToRobot(() => {
        if (!isOriginAllowed(origin, host)) return sendToPhone(() => this.onclose?.());
        this.session = gateway.openSession(pathname, {
          send: (frame) => sendToPhone(() => this.receiveFrame(frame), frame),
          close: () => sendToPhone(() => this.onclose?.()),
        });
      });
    }

    send(frame: string) {
      network.sentFrames.push(frame);
      this.transport.sendToRobot(() => this.session?.handleFrame(frame), frame);
    }

    close() {
      network.openSockets.delete(this);
      this.transport.sendClose(() => this.session?.handleClose());
    }

    private receiveFrame(frame: string) {
      network.receivedByteCount += Buffer.byteLength(frame);
      network.rewriteFrame(frame).forEach((data) => this.onmessage?.({ data }));
    }
  }

  function fetchInMemory(url: string, { signal }: { signal: AbortSignal }) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error(`Request to ${url} aborted`)));
      scheduleDelivery(() => {
        const { status, body } = gateway.handleHandshake(new URL(url).pathname);
        scheduleDelivery(() => resolve({ status, text: async () => body }));
      });
    });
  }

  Object.assign(globalThis, { fetch: fetchInMemory, WebSocket: InMemoryWebSocket });
  return network;
}
