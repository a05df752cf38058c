import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

import { STATUS_PAGE_PORT } from './simulator/ports';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
const POLL_INTERVAL_MS = 1000;

function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function waitForMetro(): Promise<void> {
  let isListening = false;
  while (!isListening) {
    isListening = await fetch(`${PREVIEW_URL}/status`).then(
      (response) => response.ok,
      () => false,
    );
    // After the last poll, this delay lets the Expo CLI print its QR code first.
    await sleep(POLL_INTERVAL_MS);
  }
}

function printInstructions(): void {
  const phoneAddress = getLanAddresses().join(' or ') || "this computer's Wi-Fi address";
  console.log(`
  TiltPad is running. Ctrl-C ends it.

  Browser   Open ${PREVIEW_URL} and connect to 127.0.0.1
            Hold Space for both pads and tilt with the arrow keys.
  Phone     Open the development build and connect to ${phoneAddress}
  Robot     Watch the simulator at http://127.0.0.1:${STATUS_PAGE_PORT}
`);
}

const { result } = concurrently(
  ['tsx dev/simulator/main.ts {@}', `expo start dev --dev-client --offline --port ${METRO_PORT}`],
  {
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    additionalArguments: process.argv.slice(2),
  },
);
// A command that fails has already printed its error.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
void waitForMetro().then(printInstructions);
