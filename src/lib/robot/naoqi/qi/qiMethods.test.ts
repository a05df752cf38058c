import { findOverload } from './qiMethods';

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
