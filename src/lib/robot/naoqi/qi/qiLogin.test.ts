import { deleteCredential, listCredentialIps } from './credentialStorage';
import { createQiLogin } from './qiLogin';
import { createMemorySecureStorage } from '../../../../../dev/memorySecureStorage';
import { advanceUntilSettled, PEPPER_IP } from '../../../../../test/naoqi/inMemoryPepper';
import { createQiPepper } from '../../../../../test/naoqi/inMemoryQiPepper';

const OTHER_CERTIFICATE = { exponent: '0x10001', modulus: 'BADBAD' };

function openConnection(opener, signal = new AbortController().signal) {
  return advanceUntilSettled(opener(signal));
}

function createPhone(pepper = createQiPepper(), secureStorage = createMemorySecureStorage()) {
  const reporter = { reportError: jest.fn() };
  const createOpener = createQiLogin(9503, {
    connectTls: pepper.connectTls,
    secureStorage,
    reporter,
  });

  /** Returns 'connected' or the error's code. */
  function tryLogin(password?: string, ip = PEPPER_IP) {
    return openConnection(createOpener(ip, password)).then(
      () => 'connected',
      (error) => error.code,
    );
  }

  return { pepper, secureStorage, reporter, createOpener, tryLogin };
}

async function createPromptedPhone() {
  const phone = createPhone();
  await phone.tryLogin();
  return phone;
}

/** Logs in once and restarts the app. */
async function createLoggedInPhone() {
  const { pepper, secureStorage, tryLogin } = await createPromptedPhone();
  await tryLogin(pepper.password);
  pepper.sentChunks.length = 0;
  return createPhone(pepper, secureStorage);
}

test('asks for a password without guessing one', async () => {
  const { pepper, tryLogin } = createPhone();

  expect(await tryLogin()).toBe('passwordRequired');
  expect(pepper.sentChunks).toEqual([]);
});

test('holds no socket while the operator types', async () => {
  const { pepper } = await createPromptedPhone();

  expect(pepper.openSockets.size).toBe(0);
});

test('logs in with the stored password after a restart', async () => {
  const { tryLogin } = await createLoggedInPhone();

  expect(await tryLogin()).toBe('connected');
});

test('does not send a stored password to another address with the same certificate', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();

  expect(await tryLogin(undefined, '127.0.0.2')).toBe('passwordRequired');
  expect(pepper.sentChunks).toEqual([]);
});

test.each([{ modulus: 'BADBAD' }, { exponent: '0x1' }])(
  'does not send a stored password to a certificate with %j',
  async (change) => {
    const { pepper, tryLogin } = await createLoggedInPhone();
    pepper.certificate = { ...pepper.certificate, ...change };

    expect(await tryLogin()).toBe('certificateChanged');
    expect(await tryLogin()).toBe('certificateChanged');
    expect(pepper.sentChunks).toEqual([]);
  },
);

test('sends nothing to a certificate without an RSA key', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();
  pepper.certificate = { bits: 256 };

  expect(await tryLogin()).toBe('unsupportedProtocol');
  expect(pepper.sentChunks).toEqual([]);
});

test('does not send a typed password if the certificate changed since the prompt', async () => {
  const { pepper, tryLogin } = await createPromptedPhone();
  pepper.certificate = OTHER_CERTIFICATE;

  expect(await tryLogin(pepper.password)).toBe('certificateChanged');
  expect(pepper.sentChunks).toEqual([]);
});

test('does not send a password that was not asked for', async () => {
  const { pepper, tryLogin } = createPhone();

  expect(await tryLogin(pepper.password)).toBe('passwordRequired');
  expect(pepper.sentChunks).toEqual([]);
});

test('pins a changed certificate once the operator has typed its password', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();
  pepper.certificate = OTHER_CERTIFICATE;
  await tryLogin();

  await tryLogin(pepper.password);

  expect(await tryLogin()).toBe('connected');
});

test('keeps the stored password when another certificate refuses a typed one', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();
  const { certificate } = pepper;
  pepper.certificate = OTHER_CERTIFICATE;
  await tryLogin();
  await tryLogin('wrong');

  pepper.certificate = certificate;

  expect(await tryLogin()).toBe('connected');
});

test('does not store a refused password', async () => {
  const { secureStorage, tryLogin } = await createPromptedPhone();

  expect(await tryLogin('wrong')).toBe('passwordRefused');
  expect(await listCredentialIps(secureStorage)).toEqual([]);
});

test('does not retry a stored password that was refused', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();
  pepper.password = 'changed';

  expect([await tryLogin(), await tryLogin()]).toEqual(['passwordRefused', 'passwordRequired']);
  expect(pepper.sentChunks).toHaveLength(1);
});

test('accepts a typed password directly after the stored one was refused', async () => {
  const { pepper, tryLogin } = await createLoggedInPhone();
  pepper.password = ' 新しい "password" ';
  await tryLogin();

  expect([await tryLogin(pepper.password), await tryLogin()]).toEqual(['connected', 'connected']);
});

test('asks again after the password was deleted', async () => {
  const { secureStorage, tryLogin } = await createLoggedInPhone();

  await deleteCredential(secureStorage, PEPPER_IP);

  expect(await tryLogin()).toBe('passwordRequired');
});

test("checks the pin on a session's second connection", async () => {
  const { pepper, createOpener } = await createLoggedInPhone();
  const opener = createOpener(PEPPER_IP);
  await openConnection(opener);
  pepper.certificate = OTHER_CERTIFICATE;

  await expect(openConnection(opener)).rejects.toMatchObject({ code: 'certificateChanged' });
  expect(pepper.sentChunks).toHaveLength(1);
});

test("does not retry a password that was refused on a session's second connection", async () => {
  const { pepper, createOpener } = await createLoggedInPhone();
  const opener = createOpener(PEPPER_IP);
  await openConnection(opener);
  pepper.password = 'changed';

  await expect(openConnection(opener)).rejects.toMatchObject({ code: 'passwordRefused' });
  await expect(openConnection(opener)).rejects.toMatchObject({ code: 'passwordRequired' });
});

test('connects with a typed password and reports the error when secure storage fails', async () => {
  const storageError = new Error('Keychain unavailable');
  const rejectAccess = () => Promise.reject(storageError);
  const storage = { getItem: rejectAccess, setItem: rejectAccess, removeItem: rejectAccess };
  const { pepper, reporter, tryLogin } = createPhone(createQiPepper(), storage);
  await tryLogin();

  expect(await tryLogin(pepper.password)).toBe('connected');
  expect(reporter.reportError).toHaveBeenCalledWith(storageError);
});

test.each([10, 80, 100])('leaves no socket open after an abort at %d ms', async (delayMs) => {
  const { pepper, createOpener } = await createPromptedPhone();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delayMs);

  const connection = openConnection(createOpener(PEPPER_IP, pepper.password), controller.signal);

  await expect(connection).rejects.toMatchObject({ name: 'RobotError' });
  expect(pepper.openSockets.size).toBe(0);
});
