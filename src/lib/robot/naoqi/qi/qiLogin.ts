import type { Reporter, SecureStorage } from '@/lib/services';

import {
  type Credential,
  deleteCredential,
  readCredential,
  writeCredential,
} from './credentialStorage';
import { openQiConnection } from './qiConnection';
import { openQiSocket } from './qiSocket';
import type { ConnectTls } from './tlsSocket';
import { hasErrorCode, RobotError } from '../../robotError';
import type { OpenNaoqiConnection } from '../naoqiConnection';

export interface QiServices {
  connectTls: ConnectTls;
  secureStorage: SecureStorage;
  reporter: Reporter;
}

/** Returns the function that opens each connection of one session, the camera's too. */
type CreateQiOpener = (ip: string, typedPassword?: string) => OpenNaoqiConnection;

/**
 * Decides which certificate receives which password. A stored password goes only to the certificate
 * that accepted it, and a typed one only to the certificate for which the operator was asked. A
 * refused password is discarded. If secure storage fails, the operator types the password each time.
 */
export function createQiLogin(port: number, services: QiServices): CreateQiOpener {
  const { connectTls, secureStorage, reporter } = services;
  /** By address, the certificate that caused the latest password error. */
  const promptedPublicKeys = new Map<string, string>();

  function reportStorageError(error: unknown): undefined {
    reporter.reportError(error);
  }

  async function loadCredential(
    ip: string,
    typedPassword?: string,
  ): Promise<Credential | undefined> {
    if (typedPassword === undefined)
      return readCredential(secureStorage, ip).catch(reportStorageError);
    const publicKey = promptedPublicKeys.get(ip);
    return publicKey === undefined ? undefined : { publicKey, password: typedPassword };
  }

  return function createQiOpener(ip, typedPassword) {
    let sessionCredential = loadCredential(ip, typedPassword);
    let isStored = typedPassword === undefined;

    async function storeCredential(credential: Credential): Promise<void> {
      await writeCredential(secureStorage, ip, credential).catch(reportStorageError);
      isStored = true;
    }

    async function discardCredential({ publicKey }: Credential): Promise<void> {
      sessionCredential = Promise.resolve(undefined);
      promptedPublicKeys.set(ip, publicKey);
      if (isStored) await deleteCredential(secureStorage, ip).catch(reportStorageError);
    }

    return async function openConnection(signal) {
      const socket = await openQiSocket({ ip, port, connectTls }, signal);
      const credential = await sessionCredential;
      if (credential?.publicKey !== socket.publicKey) {
        socket.closeSocket();
        const knownPublicKey = credential?.publicKey ?? promptedPublicKeys.get(ip);
        promptedPublicKeys.set(ip, socket.publicKey);
        throw createPromptError(socket.publicKey, knownPublicKey);
      }

      try {
        const connection = await openQiConnection(socket, credential.password, signal);
        if (!isStored) await storeCredential(credential);
        return connection;
      } catch (error) {
        if (isLoginRefusal(error)) await discardCredential(credential);
        throw error;
      }
    };
  };
}

function createPromptError(publicKey: string, knownPublicKey = publicKey): RobotError {
  return publicKey === knownPublicKey
    ? new RobotError('passwordRequired', 'No password for the peer certificate')
    : new RobotError('certificateChanged', 'Peer certificate does not match its pin');
}

function isLoginRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'passwordRefused') || hasErrorCode(error, 'unauthorized');
}
