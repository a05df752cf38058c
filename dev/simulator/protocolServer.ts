/** A server for one wire protocol. */
export interface ProtocolServer {
  port: number;
  /** Closes the server's sockets and clears its timers. */
  close: () => Promise<void>;
}
