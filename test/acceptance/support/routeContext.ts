import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

const ROUTE_DIRECTORY = resolve('src/app');

// Loaded up front: transforming a route during a test would block long enough to time out the link.
const routeModules = new Map(
  readdirSync(ROUTE_DIRECTORY).map((fileName) => [
    `./${fileName}`,
    jest.requireActual(resolve(ROUTE_DIRECTORY, fileName)),
  ]),
);

/**
 * Stands in for Metro's `require.context('./app')`. expo-router/testing-library has one too, but
 * importing it replaces Reanimated with a mock that freezes the carousel.
 */
export const routeContext = Object.assign((fileName: string) => routeModules.get(fileName), {
  id: 'routes',
  keys: () => [...routeModules.keys()],
  resolve: (fileName: string) => fileName,
});
