import { connect } from 'node:tls';

import type { TlsListeners, TlsSocket } from '@/lib/robot/naoqi/qi/tlsSocket';

/** The app's TLS service on Node. */
export function connectNodeTls(ip: string, port: number, listeners: TlsListeners): TlsSocket {
  const socket = connect({ host: ip, port, rejectUnauthorized: false }).setNoDelay();
  let isOpen = false;
  socket.on('secureConnect', () => {
    isOpen = true;
    listeners.onOpen(socket.getPeerCertificate());
  });
  socket.on('data', listeners.onData);
  socket.on('error', listeners.onClose);
  socket.on('close', listeners.onClose);
  return {
    writeBytes: (bytes) => socket.write(bytes),
    closeSocket: () => (isOpen ? socket.end() : socket.destroy()),
  };
}
