import { z } from 'zod';

import { createQiCalls, type QiObject } from './qiCalls';
import {
  AUTHENTICATE_METHOD,
  META_OBJECT_METHOD,
  metaObjectSchema,
  SERVICE_LOOKUP_METHOD,
} from './qiMethods';
import type { QiSocket } from './qiSocket';
import { RobotError } from '../../robotError';
import { type NaoqiConnection, type NaoqiService, SETUP_CALL_TIMEOUT_MS } from '../naoqiConnection';
import { setUpConnection } from '../setUpConnection';

const USER_NAME = 'nao';
const AUTH_STATE_FAILED = 1;
const AUTH_STATE_DONE = 3;
const WRONG_PASSWORD_PATTERN = /^Authentication failed/;

const MAIN_OBJECT_ID = 1;
const SERVER_OBJECT: QiObject = { serviceId: 0, objectId: 0, methods: [AUTHENTICATE_METHOD] };
const DIRECTORY_OBJECT: QiObject = {
  serviceId: 1,
  objectId: MAIN_OBJECT_ID,
  methods: [SERVICE_LOOKUP_METHOD],
};

const authResultSchema = z.object({ __qi_auth_state: z.int() });
const serviceInfoSchema = z.tuple([z.string(), z.int()]);

/**
 * Authenticates on `socket`, whose certificate the caller has checked. Closes it on failure or when
 * `signal` aborts, which has no effect on an open connection.
 */
export async function openQiConnection(
  socket: QiSocket,
  password: string,
  signal: AbortSignal,
): Promise<NaoqiConnection> {
  const { createProxy, abortCalls } = createQiCalls(socket);

  async function lookUpService(serviceName: string): Promise<NaoqiService> {
    const directory = createProxy(DIRECTORY_OBJECT);
    const [, serviceId] = await directory.callMethod(
      'service',
      [serviceName],
      serviceInfoSchema,
      SETUP_CALL_TIMEOUT_MS,
    );
    const object = { serviceId, objectId: MAIN_OBJECT_ID, methods: [META_OBJECT_METHOD] };
    const methods = await createProxy(object).callMethod(
      'metaObject',
      [0],
      metaObjectSchema,
      SETUP_CALL_TIMEOUT_MS,
    );
    return createProxy({ ...object, methods });
  }

  function closeConnection(): void {
    socket.closeSocket();
    abortCalls();
  }

  const connection: NaoqiConnection = {
    lookUpService,
    subscribeToInboundMessages: socket.subscribeToMessages,
    subscribeToClose: socket.subscribeToClose,
    isClosed: socket.isClosed,
    closeConnection,
  };
  await setUpConnection(connection, signal, () =>
    sendPassword(createProxy(SERVER_OBJECT), password),
  );
  return connection;
}

async function sendPassword(server: NaoqiService, password: string): Promise<void> {
  const request = {
    MessageFlags: true,
    RemoteCancelableCalls: true,
    auth_user: USER_NAME,
    auth_token: password,
  };
  const { __qi_auth_state: authState } = await server
    .callMethod('authenticate', [request], authResultSchema, SETUP_CALL_TIMEOUT_MS)
    .catch((error: RobotError) => {
      if (error.code !== 'refused') throw error;
      throw createLoginError(WRONG_PASSWORD_PATTERN.test(error.details.refusalText ?? ''));
    });
  if (authState !== AUTH_STATE_DONE) throw createLoginError(authState === AUTH_STATE_FAILED);
}

function createLoginError(isPasswordWrong: boolean): RobotError {
  const code = isPasswordWrong ? 'passwordRefused' : 'unauthorized';
  return new RobotError(code, `Authentication refused for user=${USER_NAME}`);
}
