import { getEventListeners } from 'node:events';

import { rejectOnAbort, runOnAbort } from './abortSignals';

test('runOnAbort leaves no listener on a signal that has aborted', () => {
  const controller = new AbortController();
  runOnAbort(controller.signal, jest.fn());

  controller.abort();

  expect(getEventListeners(controller.signal, 'abort')).toEqual([]);
});

test('rejectOnAbort leaves no listener when its promise has settled', async () => {
  const { signal } = new AbortController();

  await expect(rejectOnAbort(Promise.resolve('frame'), signal, Error)).resolves.toBe('frame');

  expect(getEventListeners(signal, 'abort')).toEqual([]);
});
