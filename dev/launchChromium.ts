import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];
/** Tests type long loopback addresses, and macOS assigns only 127.0.0.1. */
const RESOLVER_RULES = 'MAP 127.* 127.0.0.1, MAP * ~NOTFOUND';

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
}

/** Launches CHROMIUM_PATH, Chromium on PATH or Google Chrome, with access to loopback only. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', `--host-resolver-rules=${RESOLVER_RULES}`],
  });
}
