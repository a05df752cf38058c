import { execFile } from 'node:child_process';
import { mkdtemp, realpath } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** A cold export transforms every dependency. */
export const EXPORT_TIMEOUT_MS = 600_000;

/** React Native ships no Hermes compiler for Linux on Arm. */
export const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Without this, the CLI can broadcast a DHCP request to find its LAN address.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Jest's values would select the test configuration of the Babel plugins.
  JEST_WORKER_ID: undefined,
  NODE_ENV: 'production',
  // Babel allocates many short-lived objects.
  NODE_OPTIONS: '--max-semi-space-size=128',
} as const;

export async function createTemporaryDirectory(): Promise<string> {
  return realpath(await mkdtemp(path.join(tmpdir(), 'tiltpad-')));
}

/** Runs a package's executable in `projectRoot` without network access and returns its output. */
export async function runOffline(
  projectRoot: string,
  executableName: string,
  commandArguments: string[],
): Promise<string> {
  const executablePath = path.join(REPOSITORY_ROOT, 'node_modules/.bin', executableName);
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, {
    cwd: projectRoot,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
  return stdout;
}
