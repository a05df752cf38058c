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
import type { NaoqiConnection, OpenNaoqiConnection } from '../naoqiConnection';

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

  async function loadCredential(ip: string, typedPassword?: string): Promise<Credential | void> {
    if (typedPassword === undefined) {
      return readCredential(secureStorage, ip).catch(reporter.reportError);
    }
    const publicKey = promptedPublicKeys.get(ip);
    return publicKey === undefined ? undefined : { publicKey, password: typedPassword };
  }

  return function createQiOpener(ip, typedPassword) {
    let sessionCredential = loadCredential(ip, typedPassword);
    let isStored = typedPassword === undefined;

    async function discardCredential({ publicKey }: Credential): Promise<void> {
      sessionCredential = Promise.resolve();
      promptedPublicKeys.set(ip, publicKey);
      if (isStored) await deleteCredential(secureStorage, ip).catch(reporter.reportError);
    }

    return async function openConnection(signal) {
      const socket = await openQiSocket({ ip, port, connectTls }, signal);
      const credential = await sessionCredential;
      if (!credential || credential.publicKey !== socket.publicKey) {
        socket.closeSocket();
        const expectedPublicKey = credential ? credential.publicKey : promptedPublicKeys.get(ip);
        promptedPublicKeys.set(ip, socket.publicKey);
        throw expectedPublicKey === undefined || expectedPublicKey === socket.publicKey
          ? new RobotError('passwordRequired', 'No password for the peer certificate')
          : new RobotError('certificateChanged', 'Peer certificate does not match its pin');
      }

      let connection: NaoqiConnection;
      try {
        connection = await openQiConnection(socket, credential.password, signal);
      } catch (error) {
        if (hasErrorCode(error, 'passwordRefused')) await discardCredential(credential);
        throw error;
      }
      if (!isStored)
        await writeCredential(secureStorage, ip, credential).catch(reporter.reportError);
      isStored = true;
      return connection;
    };
  };
}
