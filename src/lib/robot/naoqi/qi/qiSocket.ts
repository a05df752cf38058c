import { z } from 'zod';

import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import { createMessageReader, encodeMessage, type QiMessage } from './qiMessage';
import type { ConnectTls } from './tlsSocket';
import { RobotError } from '../../robotError';

export const QI_PORT = 9503;

/** iOS reports no fingerprint, so the RSA key identifies a certificate. */
export const publicKeySchema = z
  .object({ exponent: z.string().min(1), modulus: z.string().min(1) })
  .transform(({ exponent, modulus }) => `${exponent}/${modulus}`);

export interface QiEndpoint {
  ip: string;
  port: number;
  connectTls: ConnectTls;
}

/** A stream of qi messages over TLS, on which nothing has been sent yet. */
export interface QiSocket {
  /** The key of the robot's certificate. */
  publicKey: string;
  sendMessage: (message: QiMessage) => void;
  subscribeToMessages: (listener: (message: QiMessage) => void) => Unsubscribe;
  /** Reports a close by the robot or the network, or a corrupt stream, and not `closeSocket`. */
  subscribeToClose: (listener: () => void) => Unsubscribe;
  isClosed: () => boolean;
  closeSocket: () => void;
}

/** `signal` aborts the attempt and has no effect on an open socket. */
export function openQiSocket(
  { ip, port, connectTls }: QiEndpoint,
  signal: AbortSignal,
): Promise<QiSocket> {
  if (signal.aborted) return Promise.reject(new RobotError('unreachable', 'TLS attempt aborted'));

  return new Promise((resolve, reject) => {
    const messageEmitter = createEmitter<QiMessage>();
    const closeEmitter = createEmitter();
    const readMessages = createMessageReader();
    const listeners = { onOpen: handleOpen, onData: handleData, onClose: handleFailure };
    const tlsSocket = connectTls(ip, port, listeners);
    let isClosed = false;
    signal.addEventListener('abort', handleFailure);

    function sendMessage(message: QiMessage): void {
      if (!isClosed) tlsSocket.writeBytes(encodeMessage(message));
    }

    function closeSocket(): void {
      if (isClosed) return;
      isClosed = true;
      signal.removeEventListener('abort', handleFailure);
      tlsSocket.closeSocket();
    }

    function handleOpen(certificate: unknown): void {
      signal.removeEventListener('abort', handleFailure);
      const publicKey = publicKeySchema.safeParse(certificate).data;
      if (publicKey === undefined) {
        closeSocket();
        return reject(new RobotError('unsupportedProtocol', 'Peer certificate has no RSA key'));
      }
      resolve({
        publicKey,
        sendMessage,
        subscribeToMessages: messageEmitter.subscribe,
        subscribeToClose: closeEmitter.subscribe,
        isClosed: () => isClosed,
        closeSocket,
      });
    }

    function handleData(bytes: Uint8Array): void {
      if (isClosed) return;
      let messages: QiMessage[];
      try {
        messages = readMessages(bytes);
      } catch {
        return handleFailure();
      }
      messages.forEach(messageEmitter.emit);
    }

    function handleFailure(): void {
      if (isClosed) return;
      closeSocket();
      reject(new RobotError('unreachable', `No TLS connection, aborted=${signal.aborted}`));
      closeEmitter.emit();
    }
  });
}
