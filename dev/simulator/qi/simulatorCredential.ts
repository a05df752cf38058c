import { X509Certificate } from 'node:crypto';

import { generate } from 'selfsigned';

import type { Credential } from '@/lib/robot/naoqi/qi/credentialStorage';
import { publicKeySchema } from '@/lib/robot/naoqi/qi/qiSocket';

export const SIMULATOR_PASSWORD = 'simulator';

let certificate: ReturnType<typeof generate> | undefined;

/** Generates one certificate per process, whose private key is never written to disk. */
export function getCertificate(): ReturnType<typeof generate> {
  const subject = [{ name: 'commonName', value: 'Simulated Pepper' }];
  certificate ??= generate(subject, { keySize: 2048, algorithm: 'sha256' });
  return certificate;
}

/** Returns what the app stores after a login to a simulator in this process. */
export async function getSimulatorCredential(): Promise<Credential> {
  const { cert } = await getCertificate();
  const publicKey = publicKeySchema.parse(new X509Certificate(cert).toLegacyObject());
  return { publicKey, password: SIMULATOR_PASSWORD };
}
