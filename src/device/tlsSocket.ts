import TcpSocket from 'react-native-tcp-socket';

import type { TlsListeners, TlsSocket } from '@/lib/robot/naoqi/qi/tlsSocket';
import { CONNECT_TIMEOUT_MS } from '@/lib/robot/robotClient';

export function connectTls(ip: string, port: number, listeners: TlsListeners): TlsSocket {
  // Android connects on two shared threads, which an attempt without a timeout would occupy.
  const options = { host: ip, port, connectTimeout: CONNECT_TIMEOUT_MS, rejectUnauthorized: false };
  const socket = TcpSocket.connectTLS(options, handleSecureConnect);
  let lastWrite: Promise<unknown> | undefined;

  function handleSecureConnect(): void {
    // Android throws a native exception for a call on a destroyed socket.
    if (socket.destroyed) return;
    socket.setNoDelay(true);
    // Android rejects for a certificate without an RSA key.
    socket.getPeerCertificate().then(listeners.onOpen, listeners.onClose);
  }

  // Without `setEncoding`, the data is never a string.
  socket.on('data', (bytes) => listeners.onData(bytes as Uint8Array));
  socket.on('end', listeners.onClose);
  socket.on('error', listeners.onClose);
  socket.on('close', listeners.onClose);

  return {
    writeBytes(bytes) {
      lastWrite = new Promise((resolve) => socket.write(bytes, undefined, resolve));
    },
    closeSocket() {
      // On Android, `end` and `destroy` both overtake queued writes, such as a final stop.
      if (lastWrite) void lastWrite.then(() => socket.destroy());
      else socket.destroy();
    },
  };
}
