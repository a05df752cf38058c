import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

const ROUTE_DIRECTORY = resolve('src/app');

/**
 * Stands in for Metro's `require.context('./app')`. expo-router/testing-library has one too, but
 * importing it replaces Reanimated with a mock that freezes the carousel.
 */
export const routeContext = Object.assign(
  (fileName: string) => jest.requireActual(resolve(ROUTE_DIRECTORY, fileName)),
  {
    id: 'routes',
    keys: () => readdirSync(ROUTE_DIRECTORY).map((fileName) => `./${fileName}`),
    resolve: (fileName: string) => fileName,
  },
);
