export type Direction = 'toRobot' | 'toPhone';

interface StallOptions {
  /** By default both directions stall. */
  direction?: Direction;
  /** TCP's retransmission backoff can keep an old connection stalled while a new one works. */
  exemptsNewConnections?: boolean;
}

/** One direction of one TCP connection. */
interface Channel {
  direction: Direction;
  queue: { dueAtMs: number; deliver: () => void }[];
  isScheduled: boolean;
  /** A byte stream hands over all due messages in one task, with no promise callback between. */
  isByteStream: boolean;
}

export type Link = ReturnType<typeof createLink>;

/** A network on timers. Like TCP, it delivers everything in order, also after the sender's close. */
export function createLink(oneWayDelayMs: number) {
  const channels = new Set<Channel>();
  const stallPredicates = new Set<(channel: Channel) => boolean>();
  const resetListeners: (() => void)[] = [];

  function scheduleDelivery(channel: Channel) {
    if (channel.isScheduled || channel.queue.length === 0) return;
    channel.isScheduled = true;
    setTimeout(deliverMessage, Math.max(channel.queue[0].dueAtMs - Date.now(), 0), channel);
  }

  function deliverMessage(channel: Channel) {
    channel.isScheduled = false;
    if (!channels.has(channel)) return;
    if ([...stallPredicates].some((isStalled) => isStalled(channel))) return;
    do channel.queue.shift().deliver();
    while (channel.isByteStream && channel.queue[0]?.dueAtMs <= Date.now());
    scheduleDelivery(channel);
  }

  function openChannel(direction: Direction, isByteStream = false) {
    const channel: Channel = { direction, queue: [], isScheduled: false, isByteStream };
    channels.add(channel);
    return (deliver: () => void) => {
      channel.queue.push({ dueAtMs: Date.now() + link.oneWayDelayMs, deliver });
      scheduleDelivery(channel);
    };
  }

  const link = {
    /** Applies to what is sent from now on. */
    oneWayDelayMs,
    openConnection(onReset: () => void, isByteStream: boolean) {
      resetListeners.push(onReset);
      return {
        sendToRobot: openChannel('toRobot'),
        sendToPhone: openChannel('toPhone', isByteStream),
      };
    },
    stallDelivery(durationMs: number, { direction, exemptsNewConnections }: StallOptions = {}) {
      const oldChannels = new Set(channels);
      const isStalled = (channel: Channel) =>
        channel.direction === (direction ?? channel.direction) &&
        (oldChannels.has(channel) || !exemptsNewConnections);
      stallPredicates.add(isStalled);
      setTimeout(() => {
        stallPredicates.delete(isStalled);
        channels.forEach(scheduleDelivery);
      }, durationMs);
    },
    /** Closes both ends of every connection, and loses what was in transit. */
    resetConnections() {
      channels.clear();
      resetListeners.splice(0).forEach((onReset) => onReset());
    },
    isDrained: () => [...channels].every(({ queue }) => queue.length === 0),
  };
  return link;
}
