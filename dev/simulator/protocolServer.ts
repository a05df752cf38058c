/** A server for one wire protocol. */
export interface ProtocolServer {
  port: number;
  /** Lists a NAOqi server's camera subscriptions. */
  getCameraHandles?: () => string[];
  /** Closes the server's sockets and clears its timers. */
  close: () => Promise<void>;
}
