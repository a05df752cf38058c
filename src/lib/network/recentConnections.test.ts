import { addRecentConnection } from './recentConnections';

function addConnections(ips) {
  return ips.reduce((connections, ip) => addRecentConnection(connections, ip, new Date(0)), []);
}

test('moves a repeated address to the front without duplicating it', () => {
  const connections = addConnections(['10.0.0.1', '10.0.0.2', '10.0.0.1']);

  expect(connections.map(({ ip }) => ip)).toEqual(['10.0.0.1', '10.0.0.2']);
});

test('records the time of the latest use', () => {
  const usedAt = new Date('2026-05-01T09:00:00Z');

  const [connection] = addRecentConnection(addConnections(['10.0.0.1']), '10.0.0.1', usedAt);

  expect(connection.lastUsedAt).toBe('2026-05-01T09:00:00.000Z');
});
