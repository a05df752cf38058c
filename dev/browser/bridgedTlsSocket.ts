import type { TlsListeners, TlsSocket } from '@/lib/robot/naoqi/qi/tlsSocket';

/** Stands in for a TLS socket. `port` is that of the simulator's `startTlsBridge`. */
export function connectBridgedTls(ip: string, port: number, listeners: TlsListeners): TlsSocket {
  const webSocket = new WebSocket(`ws://${ip}:${port}`);
  webSocket.binaryType = 'arraybuffer';
  webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') listeners.onOpen(JSON.parse(data));
    else listeners.onData(new Uint8Array(data));
  };
  webSocket.onclose = listeners.onClose;
  return {
    writeBytes: (bytes) => webSocket.send(bytes.slice()),
    closeSocket: () => webSocket.close(),
  };
}
