import type { ConnectTls } from '@/lib/robot/naoqi/qi/tlsSocket';

import { createCommandFaults } from '../../dev/simulator/commandFaults';
import { createNaoqiRuntime } from '../../dev/simulator/naoqi/naoqiRuntime';
import { startQiSession } from '../../dev/simulator/qi/qiSession';
import { createSimulatedRobot } from '../../dev/simulator/robot/simulatedRobot';

const ONE_WAY_DELAY_MS = 20;
/** Two round trips, as in TLS 1.2. */
const HANDSHAKE_DURATION_MS = 4 * ONE_WAY_DELAY_MS;

/**
 * Switches to fake timers, and creates a simulated Pepper 2.9 that `connectTls` reaches without
 * sockets. A test may replace its `password` and `certificate`.
 */
export function createQiPepper(options = {}) {
  jest.useFakeTimers();
  const robot = createSimulatedRobot(options);
  const faults = createCommandFaults();
  const runtime = createNaoqiRuntime(robot, faults, { naoqiVersion: '2.9', ...options });
  const sentChunks: Uint8Array[] = [];
  const openSockets = new Set();

  const connectTls: ConnectTls = (_ip, _port, listeners) => {
    const handleData = startQiSession(runtime, pepper.password, {
      write: (bytes) => setTimeout(listeners.onData, ONE_WAY_DELAY_MS, bytes),
      end: () => setTimeout(listeners.onClose, ONE_WAY_DELAY_MS),
    });
    const handshakeTimer = setTimeout(listeners.onOpen, HANDSHAKE_DURATION_MS, pepper.certificate);
    openSockets.add(listeners);
    return {
      writeBytes(bytes) {
        sentChunks.push(bytes);
        setTimeout(handleData, ONE_WAY_DELAY_MS, bytes);
      },
      closeSocket() {
        clearTimeout(handshakeTimer);
        openSockets.delete(listeners);
      },
    };
  };

  const certificate: object = { exponent: '0x10001', modulus: 'C0FFEE' };
  const password = 'pass word';
  const pepper = { password, certificate, faults, connectTls, sentChunks, openSockets };
  return pepper;
}
