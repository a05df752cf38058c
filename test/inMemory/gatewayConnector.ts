import { connectGatewayRobot } from '@/lib/robot/naoqi/connectNaoqiRobot';

import type { Link } from './link';
import { decodeNaoqiCall } from './naoqiRequests';
import { type Command, openWireConnection, type WireObserver } from './wire';
import { createGateway } from '../../dev/simulator/gateway/gateway';
import { installInMemoryNetwork, type Transport } from '../naoqi/inMemoryNetwork';
import { PEPPER_IP } from '../naoqi/inMemoryPepper';

const REPLY_ID_PATTERN = /(?:^6:::|"idm": )(\d+)/;

function openTransport(link: Link, observer: WireObserver, onReset: () => void): Transport {
  const connection = openWireConnection(link, observer, onReset);
  const commandsByCallId = new Map<number, Command | undefined>();

  return {
    sendToRobot(deliver, frame = '') {
      if (!frame.startsWith('5:')) return connection.sendToRobot(deliver);
      const [{ idm, params }] = JSON.parse(frame.slice(frame.indexOf('{'))).args;
      const request = decodeNaoqiCall(params.member, params.args);
      commandsByCallId.set(idm, connection.sendToRobot(deliver, request));
    },
    sendToPhone(deliver, frame = '') {
      const command = commandsByCallId.get(Number(REPLY_ID_PATTERN.exec(frame)?.[1]));
      connection.sendToPhone(deliver, command, frame.includes('"name": "error"'));
    },
    sendClose: connection.sendClose,
  };
}

/** Returns a function that connects the app's NAOqi client to the simulator's gateway. */
export function createGatewayConnector({ robot, faults, link }) {
  const network = installInMemoryNetwork(createGateway(robot, faults), 0);
  return (observer: WireObserver, signal: AbortSignal) => {
    network.openTransport = (onReset) => openTransport(link, observer, onReset);
    return connectGatewayRobot(PEPPER_IP, 80, signal);
  };
}
