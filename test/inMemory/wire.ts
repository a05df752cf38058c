import type { JointAngles } from '@/lib/joints/jointLimits';
import type { PowerChange } from '@/lib/motion/powerChanges';
import type { Velocity } from '@/lib/robot/robotClient';

import type { Link } from './link';

export type Actuator = 'wheels' | 'joints' | 'speech';

/** What a message asks of the robot, whichever protocol carries it. */
export type Request =
  | { type: 'drive'; velocity: Velocity }
  | { type: 'move'; angles: Partial<JointAngles> }
  | { type: 'speech'; text: string }
  | { type: 'stop'; actuators: Actuator[] }
  | { type: 'power'; change: PowerChange }
  | { type: 'volume'; volume: number }
  | { type: 'animation' | 'image' | 'ping' };

export type Command = Request & { sentAtMs: number; repliedAtMs?: number; isRefused?: boolean };

/** Sees the phone's end of every connection. */
export interface WireObserver {
  onOpen?: (connection: WireConnection) => void;
  onCommand?: (command: Command, connection: WireConnection) => void;
  /** NAOqi replies twice to a long call: when it starts and when it ends. */
  onReply?: (command: Command) => void;
  onClose?: (connection: WireConnection) => void;
}

export type WireConnection = ReturnType<typeof openWireConnection>;

/** Opens a connection on `link` that tells `observer` what the phone writes and reads. */
export function openWireConnection(
  link: Link,
  observer: WireObserver,
  onReset: () => void,
  { isByteStream = false } = {},
) {
  const { sendToRobot, sendToPhone } = link.openConnection(() => {
    endConnection('reset');
    onReset();
  }, isByteStream);

  function endConnection(status: 'closed' | 'reset') {
    if (connection.status !== 'open') return;
    connection.status = status;
    observer.onClose?.(connection);
  }

  const connection = {
    status: 'open' as 'open' | 'closed' | 'reset',
    receivedAtMs: -Infinity,
    sendToRobot(deliver: () => void, request?: Request): Command | undefined {
      const command = request && { ...request, sentAtMs: Date.now() };
      if (command) observer.onCommand?.(command, connection);
      sendToRobot(deliver);
      return command;
    },
    /** `command` is the one that the message replies to. */
    sendToPhone(deliver: () => void, command?: Command, isRefused = false) {
      sendToPhone(() => {
        if (connection.status !== 'open') return;
        connection.receivedAtMs = Date.now();
        if (command) {
          command.repliedAtMs ??= Date.now();
          command.isRefused ||= isRefused;
          observer.onReply?.(command);
        }
        deliver();
      });
    },
    sendClose(deliver: () => void) {
      endConnection('closed');
      sendToRobot(deliver);
    },
  };
  observer.onOpen?.(connection);
  return connection;
}

export function isStopFor(actuator: Actuator, command: Command) {
  return command.type === 'stop' && command.actuators.includes(actuator);
}
