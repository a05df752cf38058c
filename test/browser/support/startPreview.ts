import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { launchChromium } from '../../../dev/launchChromium';
import { createTemporaryDirectory, REPOSITORY_ROOT, runOffline } from '../../build/expoCli';

/** Exports the dev entry for the web, serves it on an ephemeral port and launches Chromium. */
export async function startPreview() {
  const outputDirectory = await createTemporaryDirectory();
  await runOffline(path.join(REPOSITORY_ROOT, 'dev'), 'expo', [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ]);
  const browser = await launchChromium();
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    browser,
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      await browser.close();
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
