import fc from 'fast-check';

import { decodeValue } from './decodeValue';
import { encodeValue } from './encodeValue';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const FORMAT_ERROR = expect.objectContaining({ code: 'invalidReply' });

const { dynamicValue } = fc.letrec((tie) => ({
  dynamicValue: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, false),
    fc.float({ noNaN: true, noDefaultInfinity: true }),
    fc.string({ unit: 'grapheme' }),
    fc.array(tie('dynamicValue'), { maxLength: 4 }),
    fc.dictionary(fc.string(), tie('dynamicValue'), { maxKeys: 4 }),
  ),
}));

test('returns any dynamic value that was encoded', () => {
  const property = fc.property(dynamicValue, (value) => {
    expect(decodeValue('m', encodeValue('m', value))).toEqual(value);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses every truncation of a value', () => {
  const property = fc.property(dynamicValue, fc.nat(), (value, index) => {
    const bytes = encodeValue('m', value);

    expect(() => decodeValue('m', bytes.subarray(0, index % bytes.length))).toThrow(FORMAT_ERROR);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('throws only format errors for corrupt values', () => {
  const samples = fc.sample(fc.tuple(dynamicValue, fc.nat(), fc.nat(255)), {
    seed: 1,
    numRuns: 2000,
  });
  const errorCodes = new Set();

  for (const [value, index, corruptByte] of samples) {
    const bytes = encodeValue('m', value);
    bytes[index % bytes.length] = corruptByte;
    try {
      decodeValue('m', bytes);
    } catch (error) {
      errorCodes.add(error.code);
    }
  }

  expect([...errorCodes]).toEqual(['invalidReply']);
});

test.each([
  ['c', 'fe', -2],
  ['C', 'fe', 254],
  ['w', 'feff', -2],
  ['W', 'feff', 65_534],
  ['i', 'feffffff', -2],
  ['I', 'feffffff', 4_294_967_294],
  ['l', 'feffffffffffffff', -2],
  ['L', '0000000001000000', 2 ** 32],
  ['d', '9a9999999999b93f', 0.1],
])('converts %s between the bytes %s and %d', (signature, hex, value) => {
  expect(decodeValue(signature, Buffer.from(hex, 'hex'))).toBe(value);
  expect(Buffer.from(encodeValue(signature, value)).toString('hex')).toBe(hex);
});

test('decodes a dynamic value with an empty signature as null', () => {
  expect(decodeValue('m', new Uint8Array(4))).toBeNull();
});

test.each([0, 1, 6143, 6144, 6145, 921_600])('returns %d raw bytes as base64', (byteCount) => {
  const bytes = Buffer.alloc(byteCount, '00807fff10c3a9', 'hex');

  expect(decodeValue('r', encodeValue('r', bytes))).toBe(bytes.toString('base64'));
});

test.each([
  ['four billion void elements', encodeValue('(sI)', ['[v]', 2 ** 32 - 1])],
  ['a string longer than the payload', encodeValue('(sI)', ['s', 2 ** 32 - 1])],
  ['100,000 nested dynamic values', Buffer.alloc(500_000, encodeValue('s', 'm'))],
  ['a deeply nested signature', encodeValue('s', `${'('.repeat(400)}${')'.repeat(400)}`)],
  ['an oversized signature', encodeValue('s', `(${'v'.repeat(2000)})`)],
  ['a map as a map key', encodeValue('(sI{sv})', ['{{sv}v}', 1, { toString: null }])],
])('refuses %s', (_description, bytes) => {
  expect(() => decodeValue('m', bytes)).toThrow(FORMAT_ERROR);
});

test.each(['o', '[ii]', '{s}', '(i', 'ii', '(i)<Name'])('refuses the signature %s', (signature) => {
  expect(() => decodeValue(signature, new Uint8Array(16))).toThrow(FORMAT_ERROR);
});
