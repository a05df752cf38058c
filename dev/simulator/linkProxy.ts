import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST, startListening, stopListening } from './tcpServer';

/** The downlink carries data from the robot to the phone. */
export type LinkCut = 'both' | 'downlink';

export interface LinkFaults {
  /** Holds data and socket closes without telling either end, like a Wi-Fi outage. */
  cutLink: (linkCut?: LinkCut) => void;
  /** Delivers what was held, in order, as TCP retransmission does. */
  restoreLink: () => void;
  getLinkCut: () => LinkCut | undefined;
  /** Closes both ends of every connection. New connections are still accepted. */
  closeConnections: () => void;
}

export interface LinkProxy {
  port: number;
  faults: LinkFaults;
  getConnectionCount: () => number;
  close: () => Promise<void>;
}

export interface LinkProxyOptions {
  /** The loopback port of the protocol server. */
  targetPort: number;
  port?: number;
  host?: string;
}

/** One direction of one connection. */
interface Channel {
  destination: Socket;
  flushChannel: () => void;
}

function openChannel(source: Socket, destination: Socket, isCut: () => boolean): Channel {
  const heldChunks: Buffer[] = [];
  let hasSourceEnded = false;

  function flushChannel(): void {
    if (isCut()) return;
    heldChunks.splice(0).forEach((chunk) => destination.write(chunk));
    if (hasSourceEnded) destination.end();
  }

  function handleSourceEnd(): void {
    hasSourceEnded = true;
    flushChannel();
  }

  source.on('data', (chunk) => {
    heldChunks.push(chunk);
    flushChannel();
  });
  source.on('end', handleSourceEnd);
  // A connection reset is one of the ways in which a peer leaves.
  source.on('error', handleSourceEnd);
  return { destination, flushChannel };
}

/** Relays TCP to a protocol server, so that link faults work alike for every protocol. */
export async function startLinkProxy(options: LinkProxyOptions): Promise<LinkProxy> {
  const channels = new Set<Channel>();
  let linkCut: LinkCut | undefined;
  let connectionCount = 0;

  function addChannel(channel: Channel): void {
    channels.add(channel);
    channel.destination.on('close', () => channels.delete(channel));
  }

  function setLinkCut(nextLinkCut: LinkCut | undefined): void {
    linkCut = nextLinkCut;
    channels.forEach((channel) => channel.flushChannel());
  }

  function closeConnections(): void {
    channels.forEach((channel) => channel.destination.destroy());
  }

  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const server = createServer(socketOptions, (phoneSocket) => {
    const robotSocket = connect({
      ...socketOptions,
      port: options.targetPort,
      host: LOOPBACK_HOST,
    });
    addChannel(openChannel(phoneSocket, robotSocket, () => linkCut === 'both'));
    addChannel(openChannel(robotSocket, phoneSocket, () => linkCut !== undefined));
    connectionCount += 1;
    phoneSocket.on('close', () => {
      connectionCount -= 1;
    });
  });

  return {
    port: await startListening(server, options.port, options.host),
    faults: {
      cutLink: (nextLinkCut = 'both') => setLinkCut(nextLinkCut),
      restoreLink: () => setLinkCut(undefined),
      getLinkCut: () => linkCut,
      closeConnections,
    },
    getConnectionCount: () => connectionCount,
    close() {
      closeConnections();
      return stopListening(server);
    },
  };
}
