import { fromByteArray } from 'base64-js';
import { z } from 'zod';

// Each schema accepts the unambiguous ways in which servers write one kind of value.

const JPEG_FIRST_BYTE = 0xff;
/** Starts with the bytes FF D8 FF, as every JPEG file does. */
const JPEG_BASE64_PREFIX = '/9j/';
const DATA_URI_PREFIX_PATTERN = /^data:[^,]*,/;

/** Date, hours and minutes, seconds, fraction of a second, and zone. */
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const HTTP_DATE_PATTERN = /^\w{3}, \d\d \w{3} \d{4} \d\d:\d\d:\d\d GMT$/;
/** The year 5138 in seconds, and 1973 in milliseconds, so a larger value is in a finer unit. */
const MAX_UNIX_TIME_SEC = 1e11;

export const numberSchema = z.union([
  z.number(),
  z.string().trim().min(1).transform(Number).pipe(z.number()),
]);

export const integerSchema = numberSchema.transform(Math.round);

export const booleanSchema = z.union([
  z.boolean(),
  z.literal([0, 1]).transform(Boolean),
  z.stringbool(),
]);

const byteListSchema = z.array(z.int().min(0).max(255)).transform((list) => Uint8Array.from(list));

/** An attachment is an `ArrayBuffer` on a phone and a view in Node.js. JSON has lists instead. */
const bytesSchema = z.union([
  z.instanceof(ArrayBuffer).transform((buffer) => new Uint8Array(buffer)),
  z.custom<Uint8Array>(ArrayBuffer.isView),
  byteListSchema,
  z.object({ data: byteListSchema }).transform(({ data }) => data),
]);

/** `bytes` holds either the JPEG file or its base64 text. */
function convertToBase64(bytes: Uint8Array): string {
  return bytes[0] === JPEG_FIRST_BYTE ? fromByteArray(bytes) : new TextDecoder().decode(bytes);
}

function normalizeBase64(text: string): string {
  const digits = text
    .replace(DATA_URI_PREFIX_PATTERN, '')
    .replace(/[\s=]/g, '')
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  return digits.padEnd(Math.ceil(digits.length / 4) * 4, '=');
}

/** Outputs a JPEG file as padded base64. */
export const jpegSchema = z
  .union([z.string(), bytesSchema.transform(convertToBase64)])
  .transform(normalizeBase64)
  .pipe(z.base64().startsWith(JPEG_BASE64_PREFIX));

function convertUnixTimeToMs(unixTime: number): number {
  let timeSec = unixTime;
  while (timeSec > MAX_UNIX_TIME_SEC) timeSec /= 1000;
  return Math.round(timeSec * 1000);
}

function normalizeZone(zone: string): string {
  if (!/\d/.test(zone)) return 'Z';
  return `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}`;
}

/** Passes `Date.parse` only the two formats that every JavaScript engine reads alike. */
function parseDateTimeMs(text: string): number {
  if (HTTP_DATE_PATTERN.test(text)) return Date.parse(text);
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return NaN;
  const [, date, hoursAndMinutes, seconds = '00', fraction = '', zone] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const offset = zone ? normalizeZone(zone) : '';
  return Date.parse(`${date}T${hoursAndMinutes}:${seconds}.${milliseconds}${offset}`);
}

/** Outputs ISO 8601 in UTC. A time without a zone is read in the phone's zone. */
export const timestampSchema = z
  .union([
    numberSchema.pipe(z.number().nonnegative()).transform(convertUnixTimeToMs),
    z.string().trim().transform(parseDateTimeMs),
  ])
  .pipe(z.number())
  .transform((timeMs) => new Date(timeMs).toISOString());
