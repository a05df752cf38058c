import { parseArgs } from 'node:util';

import { QI_PORT } from '@/lib/robot/naoqi/qi/qiSocket';
import { SOCKET_IO_PORT } from '@/lib/robot/socketio/connectSocketIoRobot';

import { SIMULATOR_GATEWAY_PORT, STATUS_PAGE_PORT, TLS_BRIDGE_PORT } from './ports';
import { SIMULATOR_PASSWORD } from './qi/simulatorCredential';
import { REALISTIC_TIMINGS } from './robot/timings';
import { startSimulator, type SimulatorOptions } from './startSimulator';
import { startStatusServer } from './statusPage/statusServer';

/** A phone reaches the simulator over the local network. */
const ALL_INTERFACES_HOST = '0.0.0.0';

const PEPPER_OPTIONS: SimulatorOptions = { protocolType: 'naoqi', speechPreparationMs: 500 };

function selectRobot(): { description: string; options: SimulatorOptions } {
  const { values: flags } = parseArgs({
    options: { pepper: { type: 'boolean' }, 'pepper-2.9': { type: 'boolean' } },
  });
  if (flags['pepper-2.9']) {
    return {
      description: `Pepper 2.9 on port ${QI_PORT}, password "${SIMULATOR_PASSWORD}"`,
      options: {
        ...PEPPER_OPTIONS,
        naoqiVersion: '2.9',
        port: QI_PORT,
        tlsBridgePort: TLS_BRIDGE_PORT,
      },
    };
  }
  if (flags.pepper) {
    return {
      description: `Pepper 2.5 on port ${SIMULATOR_GATEWAY_PORT}`,
      options: { ...PEPPER_OPTIONS, port: SIMULATOR_GATEWAY_PORT },
    };
  }
  return { description: `Socket.IO on port ${SOCKET_IO_PORT}`, options: { port: SOCKET_IO_PORT } };
}

async function runSimulator(): Promise<void> {
  const { description, options } = selectRobot();
  const simulator = await startSimulator({
    ...REALISTIC_TIMINGS,
    ...options,
    host: ALL_INTERFACES_HOST,
  });
  const { url } = await startStatusServer(simulator, description, STATUS_PAGE_PORT);
  console.log(`Simulated robot: ${description}. Status page: ${url}`);
}

runSimulator().catch((error: NodeJS.ErrnoException) => {
  console.error(`The simulator did not start: ${error.message}`);
  if (error.code === 'EADDRINUSE') console.error('Is another simulator still running?');
  if (error.code?.startsWith('ERR_PARSE_ARGS')) console.error('Options: --pepper, --pepper-2.9');
  process.exit(1);
});
