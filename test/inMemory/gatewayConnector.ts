import { connectGatewayRobot } from '@/lib/robot/naoqi/connectNaoqiRobot';

import type { Link } from './link';
import { type Command, openWireConnection, type Request, type WireObserver } from './wire';
import { createGateway } from '../../dev/simulator/gateway/gateway';
import { decodeTargetAngle } from '../../dev/simulator/gateway/services/jointTable';
import { installInMemoryNetwork, type Transport } from '../naoqi/inMemoryNetwork';
import { PEPPER_IP } from '../naoqi/inMemoryPepper';

/** A `moveTo` goal is the distance that the robot covers in this time. */
const GOAL_HORIZON_SEC = 1.5;
const REPLY_ID_PATTERN = /(?:^6:::|"idm": )(\d+)/;

function decodeMove([jointNames, wireAngles]): Request {
  const entries = jointNames
    .map((jointName, index) => [jointName, decodeTargetAngle(jointName, wireAngles[index])])
    .filter(([jointName]) => jointName !== 'KneePitch');
  return { type: 'move', angles: Object.fromEntries(entries) };
}

const REQUEST_DECODERS: Record<string, (args) => Request | undefined> = {
  moveTo: ([xM, , thetaRad]) => ({
    type: 'drive',
    velocity: { linear: xM / GOAL_HORIZON_SEC, turn: thetaRad / GOAL_HORIZON_SEC },
  }),
  stopMove: () => ({ type: 'stop', actuators: ['wheels'] }),
  angleInterpolation: decodeMove,
  setAngles: decodeMove,
  runBehavior: () => ({ type: 'animation' }),
  killTasksUsingResources: () => ({ type: 'stop', actuators: ['joints'] }),
  changeAngles: () => ({ type: 'stop', actuators: ['joints'] }),
  stopBehavior: () => ({ type: 'stop', actuators: ['joints'] }),
  say: ([text]) => ({ type: 'speech', text }),
  stopAll: () => ({ type: 'stop', actuators: ['speech'] }),
  rest: () => ({ type: 'power', change: 'sleep' }),
  wakeUp: () => ({ type: 'power', change: 'wake' }),
  setState: ([state]) => ({
    type: 'power',
    change: state === 'disabled' ? 'disableAutonomousLife' : 'enableAutonomousLife',
  }),
  setOutputVolume: ([volume]) => ({ type: 'volume', volume }),
  getData: ([key]) => (key === 'RobotConfig/Body/Type' ? { type: 'ping' } : undefined),
};

function openTransport(link: Link, observer: WireObserver, onReset: () => void): Transport {
  const connection = openWireConnection(link, observer, onReset);
  const commandsByCallId = new Map<number, Command | undefined>();

  return {
    sendToRobot(deliver, frame = '') {
      if (!frame.startsWith('5:')) return connection.sendToRobot(deliver);
      const [{ idm, params }] = JSON.parse(frame.slice(frame.indexOf('{'))).args;
      const request = REQUEST_DECODERS[params.member]?.(params.args);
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
export function createPepperConnector({ robot, faults, link }) {
  const network = installInMemoryNetwork(createGateway(robot, faults), 0);
  return (observer: WireObserver, signal: AbortSignal) => {
    network.openTransport = (onReset) => openTransport(link, observer, onReset);
    return connectGatewayRobot(PEPPER_IP, 80, signal);
  };
}
