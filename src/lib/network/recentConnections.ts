import { z } from 'zod';

const MAX_RECENT_CONNECTION_COUNT = 3;

export const recentConnectionsSchema = z.array(
  z.object({ id: z.string(), ip: z.ipv4(), lastUsedAt: z.iso.datetime() }),
);

export type RecentConnection = z.infer<typeof recentConnectionsSchema>[number];

/** Returns `connections` with `ip` first, without duplicates and trimmed to three. */
export function addRecentConnection(
  connections: RecentConnection[],
  ip: string,
  usedAt: Date,
): RecentConnection[] {
  const otherConnections = connections.filter((connection) => connection.ip !== ip);
  const newestConnection = { id: ip, ip, lastUsedAt: usedAt.toISOString() };
  return [newestConnection, ...otherConnections].slice(0, MAX_RECENT_CONNECTION_COUNT);
}
