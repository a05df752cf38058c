import { z } from 'zod';

import type { NaoqiService } from '../naoqiConnection';

// A camera subscription outlives a lost connection, and the robot cannot tell which are in use.
// Each therefore has a unique name, from which a phone can tell whether it may remove it.

/** Matches the name, with its creation time, from which NAOqi derives a handle by a suffix. */
const NAME_PATTERN = /^TiltPad_(\d+)_\d+/;
/** An older subscription belongs to an app that was ended before it could unsubscribe. */
const MAX_SUBSCRIPTION_AGE_MS = 12 * 3_600_000;

/** The subscriptions that this app has finished with, until the robot confirms their removal. */
export const endedSubscriberNames = new Set<string>();

export function createSubscriberName(): string {
  return `TiltPad_${Date.now()}_${Math.floor(Math.random() * 1e9)}`;
}

function isStaleHandle(handle: string): boolean {
  const match = NAME_PATTERN.exec(handle);
  if (!match) return false;
  const [name, createdAtMs] = match;
  const ageMs = Date.now() - Number(createdAtMs);
  return endedSubscriberNames.has(name) || ageMs > MAX_SUBSCRIPTION_AGE_MS;
}

export async function removeSubscription(video: NaoqiService, handle: string): Promise<void> {
  await video.callMethod('unsubscribe', [handle], z.unknown());
}

/** Leaves the subscriptions of other programs, and those that another phone may be using. */
export async function removeStaleSubscriptions(video: NaoqiService): Promise<void> {
  const endedNames = [...endedSubscriberNames];
  const handles = await video.callMethod('getSubscribers', [], z.array(z.string()));
  const staleHandles = handles.filter(isStaleHandle);
  await Promise.all(staleHandles.map((handle) => removeSubscription(video, handle)));
  endedNames.forEach((name) => endedSubscriberNames.delete(name));
}
