import { cp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

import { createTemporaryDirectory, REPOSITORY_ROOT, runOffline } from './expoCli';

const PROJECT_ENTRIES = [
  'app.config.js',
  'assets/images',
  'config',
  'package.json',
  'react-native.config.js',
];

export const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'tiltpad-test' } }),
  'GoogleService-Info.plist': plist.build({ PROJECT_ID: 'tiltpad-test' }),
};

const projectRoots = [];

async function runAutolinking(projectRoot, command, platform) {
  const commandArguments = [command, '--json', '--platform', platform];
  return JSON.parse(await runOffline(projectRoot, 'expo-modules-autolinking', commandArguments));
}

/** Runs `expo prebuild` in a temporary copy of the configuration, with `extraFiles` written over it. */
export async function generateNativeProject(extraFiles = {}) {
  const projectRoot = await createTemporaryDirectory();
  projectRoots.push(projectRoot);
  const resolvePath = (filePath) => path.join(projectRoot, filePath);
  await Promise.all([
    symlink(path.join(REPOSITORY_ROOT, 'node_modules'), resolvePath('node_modules')),
    ...PROJECT_ENTRIES.map((entry) =>
      cp(path.join(REPOSITORY_ROOT, entry), resolvePath(entry), { recursive: true }),
    ),
  ]);
  for (const [name, text] of Object.entries(extraFiles)) await writeFile(resolvePath(name), text);
  await runOffline(projectRoot, 'expo', ['prebuild', '--no-install']);

  return {
    resolvePath,
    readText: (filePath) => readFile(resolvePath(filePath), 'utf8'),
    async getLinkedPackages(platform) {
      const [{ dependencies }, { modules: expoModules }] = await Promise.all([
        runAutolinking(projectRoot, 'react-native-config', platform),
        runAutolinking(projectRoot, 'resolve', platform),
      ]);
      return [...Object.keys(dependencies), ...expoModules.map(({ packageName }) => packageName)];
    },
  };
}

export async function removeNativeProjects() {
  await Promise.all(
    projectRoots.splice(0).map((projectRoot) => rm(projectRoot, { recursive: true })),
  );
}
