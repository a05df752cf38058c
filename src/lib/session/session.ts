import type { LinkQuality } from '@/lib/robot/health';
import type { RobotConnection, RobotLink, RobotState } from '@/lib/robot/robotClient';

export type Session =
  | { status: 'idle' }
  | { status: 'connecting'; ip: string }
  | {
      status: 'connected';
      ip: string;
      client: RobotLink;
      robotState: RobotState;
      /** Undefined until the first ping has settled. */
      linkQuality?: LinkQuality;
    }
  | {
      status: 'lost';
      ip: string;
      /** The last state before the loss. */
      robotState: RobotState;
      isRetrying: boolean;
      /** Why the last retry failed. */
      error?: unknown;
    }
  | { status: 'failed'; ip: string; error: unknown };

export type SessionEvent =
  | { type: 'attemptStarted'; ip: string }
  | { type: 'attemptSucceeded'; ip: string; connection: RobotConnection }
  | { type: 'attemptFailed'; ip: string; error: unknown }
  | { type: 'stateReported'; robotState: RobotState }
  | { type: 'linkMeasured'; linkQuality: LinkQuality }
  | { type: 'linkLost' }
  | { type: 'disconnected' };

export const IDLE_SESSION: Session = { status: 'idle' };

export function reduceSession(session: Session, event: SessionEvent): Session {
  switch (event.type) {
    case 'attemptStarted':
      return session.status === 'lost' && session.ip === event.ip
        ? { ...session, isRetrying: true }
        : { status: 'connecting', ip: event.ip };
    case 'attemptSucceeded': {
      const { client, initialState } = event.connection;
      return { status: 'connected', ip: event.ip, client, robotState: initialState };
    }
    case 'attemptFailed':
      return session.status === 'lost'
        ? { ...session, isRetrying: false, error: event.error }
        : { status: 'failed', ip: event.ip, error: event.error };
    case 'stateReported':
      return session.status === 'connected'
        ? { ...session, robotState: event.robotState }
        : session;
    case 'linkMeasured':
      return session.status === 'connected'
        ? { ...session, linkQuality: event.linkQuality }
        : session;
    case 'linkLost':
      return session.status === 'connected'
        ? { status: 'lost', ip: session.ip, robotState: session.robotState, isRetrying: false }
        : session;
    case 'disconnected':
      return IDLE_SESSION;
  }
}

/** Returns the session from a successful connection until the operator disconnects. */
export function getOpenSession(
  session: Session,
): Extract<Session, { status: 'connected' | 'lost' }> | undefined {
  return session.status === 'connected' || session.status === 'lost' ? session : undefined;
}

/** Returns why the last attempt failed, or undefined. */
export function getSessionError(session: Session): unknown {
  return session.status === 'failed' || session.status === 'lost' ? session.error : undefined;
}

/** Returns which of the four status words the operator sees. */
export function getDisplayStatus(
  session: Session,
): 'disconnected' | 'connecting' | 'connected' | 'error' {
  switch (session.status) {
    case 'idle':
    case 'lost':
      return 'disconnected';
    case 'failed':
      return 'error';
    default:
      return session.status;
  }
}
