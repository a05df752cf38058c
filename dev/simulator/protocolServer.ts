/** A server for one wire protocol, listening on an ephemeral loopback port. */
export interface ProtocolServer {
  port: number;
  /** Closes the server's sockets and clears its timers. */
  close: () => Promise<void>;
}
