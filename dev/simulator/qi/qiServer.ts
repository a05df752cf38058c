import { createServer } from 'node:tls';

import { startQiSession } from './qiSession';
import { getCertificate, SIMULATOR_PASSWORD } from './simulatorCredential';
import type { CommandFaults } from '../commandFaults';
import type { NaoqiOptions } from '../naoqi/naoqiOptions';
import { createNaoqiRuntime } from '../naoqi/naoqiRuntime';
import type { ProtocolServer } from '../protocolServer';
import type { SimulatedRobot } from '../robot/simulatedRobot';
import { startTcpServer } from '../tcpServer';

/** Serves `robot` as a Pepper on NAOqi 2.9 does, with the qi protocol over TLS 1.2. */
export async function startQiServer(
  robot: SimulatedRobot,
  faults: CommandFaults,
  options: NaoqiOptions,
): Promise<ProtocolServer> {
  const runtime = createNaoqiRuntime(robot, faults, options);
  const { cert, private: key } = await getCertificate();
  const tlsServer = createServer({ cert, key, maxVersion: 'TLSv1.2', noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    socket.on('data', startQiSession(runtime, SIMULATOR_PASSWORD, socket));
  });
  tlsServer.on('close', runtime.clearTimers);
  const { getCameraHandles } = runtime.directory;
  return { ...(await startTcpServer(tlsServer)), getCameraHandles };
}
