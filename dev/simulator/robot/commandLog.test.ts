import { createCommandLog } from './commandLog';

test('lists heartbeat commands only when asked by name', () => {
  const log = createCommandLog();

  log.recordCommand('stop');
  log.recordCommand('ping');
  log.recordCommand('getState');

  expect(log.getRecords()).toMatchObject([{ command: { name: 'stop' } }]);
  expect(log.getRecords('ping')).toHaveLength(1);
});

test('keeps the newest 1,000 records', () => {
  const log = createCommandLog();

  for (let index = 0; index < 1005; index += 1) log.recordCommand('drive', index);

  expect(log.getRecords()).toHaveLength(1000);
  expect(log.getRecords()[0].command.payload).toBe(5);
});
