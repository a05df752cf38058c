import type { Request } from './wire';
import { decodeTargetAngle } from '../../dev/simulator/naoqi/services/jointTable';

/** A `moveTo` goal is the distance that the robot covers in this time. */
const GOAL_HORIZON_SEC = 1.5;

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

/** Returns undefined for a call that only reads. */
export function decodeNaoqiCall(methodName: string, args: unknown[]) {
  return REQUEST_DECODERS[methodName]?.(args);
}
