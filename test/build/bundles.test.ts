import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  createTemporaryDirectory,
  EXPORT_TIMEOUT_MS,
  hasHermesCompiler,
  REPOSITORY_ROOT,
  runOffline,
} from './expoCli';

const MAX_BUNDLE_BYTES = 5_500_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const testWithHermes = hasHermesCompiler ? test : test.skip;

let outputDirectory;

function readOutputFile(filePath) {
  return readFile(path.join(outputDirectory, filePath));
}

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  await runOffline(REPOSITORY_ROOT, 'expo', [
    'export',
    // As in a release build, this moves the debug information out of the bytecode.
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the production bundle for %s', (platform) => {
  let bundle;
  let sourcePaths;

  beforeAll(async () => {
    const { fileMetadata } = JSON.parse(await readOutputFile('metadata.json'));
    const bundlePath = fileMetadata[platform].bundle;
    bundle = await readOutputFile(bundlePath);
    sourcePaths = JSON.parse(await readOutputFile(`${bundlePath}.map`)).sources;
  });

  test('contains the routes and the device services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['/index.ts', '/src/app/remote.tsx', '/src/device/tiltSensor.ts']),
    );
  });

  test('contains no development or test code', () => {
    const excludedPattern = /^\/(bench|dev|test)\/|^\/src\/.*\.test\.|\/react-native-web\//;

    expect(sourcePaths.filter((sourcePath) => excludedPattern.test(sourcePath))).toEqual([]);
  });

  testWithHermes('is Hermes bytecode of less than 5.5 MB', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});
