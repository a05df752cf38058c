import { decodeValue } from './decodeValue';
import { encodeValue } from './encodeValue';
import { findOverload, hasTypedOverload, META_OBJECT_METHOD, metaObjectSchema } from './qiMethods';

function findSignature(parameterSignatures: string[], args: unknown[]) {
  const methods = parameterSignatures.map((parameterSignature) => ({
    name: 'moveTo',
    parameterSignature,
  }));
  return findOverload(methods, 'moveTo', args)?.parameterSignature;
}

test.each([
  ['(fff)', [1, 0, 0]],
  ['(ffff)', [1, 0, 0, 2]],
  ['(fffm)', [1, 0, 0, [['MaxVelXY', 0.25]]]],
])('selects the overload %s for %j', (expectedSignature, args) => {
  expect(findSignature(['(m)', '(fffm)', '(ffff)', '(fff)'], args)).toBe(expectedSignature);
});

test.each([
  ['(i)', [0.5]],
  ['(I)', [-1]],
  ['(i)', [2 ** 31]],
  ['(f)', [NaN]],
  ['(m)', [[Infinity]]],
  ['(b)', [1]],
  ['([s])', [['HeadYaw', 1]]],
  ['({sm})', [[]]],
])('finds no overload in %s for %p', (signature, args) => {
  expect(findSignature([signature], args)).toBeUndefined();
});

test('skips an overload with an unsupported type', () => {
  expect(findSignature(['(o)', '(m)'], ['text'])).toBe('(m)');
});

test.each([
  [true, [['MaxVelXY', 0.25]]],
  [false, 1.5],
])('reports %s for moveTo(fffm) with the last argument %j', (expected, lastArg) => {
  const methods = [{ name: 'moveTo', parameterSignature: '(fffm)' }];

  expect(hasTypedOverload(methods, 'moveTo', [1, 0, 0, lastArg])).toBe(expected);
});

test('reads a 500 kB metaobject whose methods have unsupported types', () => {
  const parameters = Array(4).fill(['names', 'Le nom des articulations à déplacer']);
  const entries = Array.from({ length: 1000 }, (_, id) => [
    id,
    [id, 'X', `method${id}`, '(o+s#m~m)', 'Description. '.repeat(20), parameters, 'Result'],
  ]);
  const metaObject = [Object.fromEntries(entries), { 86: [86, 'traceObject', '(m)'] }, {}, ''];
  const payload = encodeValue('({I(Issss[(ss)]s)}{I(Iss)}{I(Iss)}s)', metaObject);

  const methods = metaObjectSchema.parse(decodeValue(META_OBJECT_METHOD.returnSignature, payload));

  expect(payload.length).toBeGreaterThan(500_000);
  expect(methods).toHaveLength(1000);
});
