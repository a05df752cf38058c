import { type Gateway, isOriginAllowed } from '../../dev/simulator/gateway/gateway';
import type { GatewaySession } from '../../dev/simulator/gateway/gatewaySession';

export interface InMemoryNetwork {
  oneWayDelayMs: number;
  /** Loses everything that is sent from now on, without telling either end. */
  isCut: boolean;
  /** Returns the messages that the client receives in place of `frame`. */
  rewriteFrame: (frame: string) => unknown[];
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

    constructor(url: string) {
      network.openSockets.add(this);
      // As on Android, Origin keeps a default port that is in the URL, and Host omits it.
      const origin = `http://${url.split('/')[2]}`;
      const { host, pathname } = new URL(url);
      scheduleDelivery(() => {
        if (!isOriginAllowed(origin, host)) return scheduleDelivery(() => this.onclose?.());
        this.session = gateway.openSession(pathname, {
          send: (frame) => scheduleDelivery(() => this.receiveFrame(frame)),
          close: () => scheduleDelivery(() => this.onclose?.()),
        });
      });
    }

    send(frame: string) {
      network.sentFrames.push(frame);
      scheduleDelivery(() => this.session?.handleFrame(frame));
    }

    close() {
      network.openSockets.delete(this);
      scheduleDelivery(() => this.session?.handleClose());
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
