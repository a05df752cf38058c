import { parseArgs } from 'node:util';

import { SOCKET_IO_PORT } from '@/lib/robot/socketio/connectSocketIoRobot';

import { SIMULATOR_GATEWAY_PORT, STATUS_PAGE_PORT } from './ports';
import { REALISTIC_TIMINGS } from './robot/timings';
import { startSimulator, type SimulatorOptions } from './startSimulator';
import { startStatusServer } from './statusPage/statusServer';

/** A phone reaches the simulator over the local network. */
const ALL_INTERFACES_HOST = '0.0.0.0';

const SOCKET_IO_OPTIONS: SimulatorOptions = { protocolType: 'socketio', port: SOCKET_IO_PORT };
const PEPPER_OPTIONS: SimulatorOptions = {
  protocolType: 'naoqi',
  port: SIMULATOR_GATEWAY_PORT,
  restsWhenLifeDisabled: true,
  speechPreparationMs: 500,
};

async function runSimulator(): Promise<void> {
  const { pepper } = parseArgs({ options: { pepper: { type: 'boolean' } } }).values;
  const simulator = await startSimulator({
    ...REALISTIC_TIMINGS,
    ...(pepper ? PEPPER_OPTIONS : SOCKET_IO_OPTIONS),
    host: ALL_INTERFACES_HOST,
  });
  const description = `${pepper ? 'Stock Pepper gateway' : 'Socket.IO'} on port ${simulator.port}`;
  const { url } = await startStatusServer(simulator, description, STATUS_PAGE_PORT);
  console.log(`Simulated robot: ${description}. Status page: ${url}`);
}

runSimulator().catch((error: NodeJS.ErrnoException) => {
  console.error(`The simulator did not start: ${error.message}`);
  if (error.code === 'EADDRINUSE') console.error('Is another simulator still running?');
  if (error.code?.startsWith('ERR_PARSE_ARGS')) console.error('The only option is --pepper.');
  process.exit(1);
});
