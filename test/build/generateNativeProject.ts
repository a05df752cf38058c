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

/** Runs `expo prebuild` in a temporary copy of the configuration, with `extraFiles` added. */
export async function generateNativeProject(extraFiles = {}) {
  const projectRoot = await createTemporaryDirectory();
  projectRoots.push(projectRoot);
  const resolvePath = (filePath) => path.join(projectRoot, filePath);
  await Promise.all([
    symlink(path.join(REPOSITORY_ROOT, 'node_modules'), resolvePath('node_modules')),
    ...PROJECT_ENTRIES.map((entry) =>
      cp(path.join(REPOSITORY_ROOT, entry), resolvePath(entry), { recursive: true }),
    ),
    ...Object.entries(extraFiles).map(([name, text]) => writeFile(resolvePath(name), text)),
  ]);
  await runOffline(projectRoot, 'expo', ['prebuild', '--no-install']);

  return {
    resolvePath,
    readText: (filePath) => readFile(resolvePath(filePath), 'utf8'),
    async getLinkedPackages(platform) {
      const commandArguments = ['react-native-config', '--json', '--platform', platform];
      const output = await runOffline(projectRoot, 'expo-modules-autolinking', commandArguments);
      return Object.keys(JSON.parse(output).dependencies);
    },
  };
}

export async function removeNativeProjects() {
  await Promise.all(
    projectRoots.splice(0).map((projectRoot) => rm(projectRoot, { recursive: true })),
  );
}
