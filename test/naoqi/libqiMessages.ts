import hexByName from './libqiMessages.json';

/** Whole messages, captured between a client and libqi `release-2.9` with stand-in services. */
export const LIBQI_MESSAGES = Object.fromEntries(
  Object.entries(hexByName).map(([name, hex]) => [name, new Uint8Array(Buffer.from(hex, 'hex'))]),
) as Record<keyof typeof hexByName, Uint8Array>;
