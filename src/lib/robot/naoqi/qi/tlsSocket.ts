export interface TlsListeners {
  /** `certificate` is the result of `getPeerCertificate()`. */
  onOpen: (certificate: unknown) => void;
  onData: (bytes: Uint8Array) => void;
  /** Reports a failed attempt or a closed connection. It may be called more than once. */
  onClose: () => void;
}

export interface TlsSocket {
  /** Valid from `onOpen` until `onClose` or `closeSocket`. */
  writeBytes: (bytes: Uint8Array) => void;
  /** Sends the bytes written so far and closes, or ends the attempt. */
  closeSocket: () => void;
}

/**
 * Starts a TLS connection with `TCP_NODELAY`. It accepts any certificate, because a robot's is
 * self-signed: the caller checks its pin. No listener is called before this function returns.
 */
export type ConnectTls = (ip: string, port: number, listeners: TlsListeners) => TlsSocket;
