import type { SecureStorage } from '@/lib/services';

/** Secure storage cannot list its keys, so this entry lists the addresses. */
const INDEX_KEY = 'tiltpad.credentials';

/** A robot's password, and the key of the only certificate to which it may be sent. */
export interface Credential {
  publicKey: string;
  password: string;
}

function getCredentialKey(ip: string): string {
  return `${INDEX_KEY}.${ip}`;
}

/** Returns the addresses that have a stored password. */
export async function listCredentialIps(storage: SecureStorage): Promise<string[]> {
  const indexText = await storage.getItem(INDEX_KEY);
  return indexText ? indexText.split(' ') : [];
}

export async function readCredential(
  storage: SecureStorage,
  ip: string,
): Promise<Credential | undefined> {
  // The format is not JSON, whose syntax errors quote their input.
  const text = await storage.getItem(getCredentialKey(ip));
  if (text === null) return undefined;
  const separatorIndex = text.indexOf(' ');
  return { publicKey: text.slice(0, separatorIndex), password: text.slice(separatorIndex + 1) };
}

export async function writeCredential(
  storage: SecureStorage,
  ip: string,
  { publicKey, password }: Credential,
): Promise<void> {
  // The index comes first, so that an interruption leaves no password that cannot be deleted.
  const ips = new Set(await listCredentialIps(storage)).add(ip);
  await storage.setItem(INDEX_KEY, [...ips].join(' '));
  await storage.setItem(getCredentialKey(ip), `${publicKey} ${password}`);
}

export async function deleteCredential(storage: SecureStorage, ip: string): Promise<void> {
  await storage.removeItem(getCredentialKey(ip));
  const ips = await listCredentialIps(storage);
  await storage.setItem(INDEX_KEY, ips.filter((storedIp) => storedIp !== ip).join(' '));
}
