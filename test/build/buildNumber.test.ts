import { getBuildNumber } from '../../config/buildNumber';

test.each([
  ['1.1.0', '1.1.1'],
  ['1.0.999', '1.1.0'],
  ['1.999.999', '2.0.0'],
])('the build number increases from version %s to %s', (earlierVersion, laterVersion) => {
  expect(getBuildNumber(laterVersion)).toBeGreaterThan(getBuildNumber(earlierVersion));
});

test.each(['1.1', '1.1.0-beta.1', '1.0.1000'])('rejects the version %s', (version) => {
  expect(() => getBuildNumber(version)).toThrow(`version=${version} in package.json must be`);
});
