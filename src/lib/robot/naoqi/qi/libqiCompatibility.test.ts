import { decodeValue } from './decodeValue';
import { encodeValue, inferSignature } from './encodeValue';
import { createMessageReader, encodeMessage, MESSAGE_TYPES } from './qiMessage';
import { META_OBJECT_METHOD, metaObjectSchema } from './qiMethods';
import { parseSignature } from './signature';
import { LIBQI_MESSAGES } from '../../../../../test/naoqi/libqiMessages';

const { call, reply, error, cancel, canceled } = MESSAGE_TYPES;
const HEAD_JOINTS = ['HeadYaw', 'HeadPitch'];
const LOGIN = { MessageFlags: true, RemoteCancelableCalls: true, auth_user: 'nao' };
const AUTH_RESULT = {
  ClientServerSocket: true,
  MessageFlags: true,
  MetaObjectCache: false,
  ObjectPtrUID: true,
  RelativeEndpointURI: true,
  RemoteCancelableCalls: true,
  __qi_auth_state: 3,
};
const ZEROED_ID = '0'.repeat(36);
const SERVICE_INFO = [
  'ALMotion',
  3,
  ZEROED_ID,
  0,
  ['tcps://127.0.0.71:9503'],
  ZEROED_ID,
  '0'.repeat(20),
];
const PIXELS = Buffer.from('000102030405060708090a0b0c0d0e0f', 'hex');

// prettier-ignore
const MESSAGE_CASES = [
  ['authenticateCall', call, 1, [0, 0, 8], '({sm})', [{ ...LOGIN, auth_token: 'test-password' }]],
  ['wrongPasswordCall', call, 1, [0, 0, 8], '({sm})', [{ ...LOGIN, auth_token: 'wrong' }]],
  ['wrongPasswordError', error, 1, [0, 0, 8], 'm', 'Authentication failed'],
  ['serviceCall', call, 12, [1, 1, 100], '(s)', ['ALMotion']],
  ['serviceReply', reply, 12, [1, 1, 100], '(sIsI[s]ss)', SERVICE_INFO],
  ['missingServiceCall', call, 13, [1, 1, 100], '(s)', ['ALMissing']],
  ['missingServiceError', error, 13, [1, 1, 100], 'm', "Cannot find service 'ALMissing' in index"],
  ['metaObjectCall', call, 14, [2, 1, 2], '(I)', [0]],
  ['getDataCall', call, 15, [2, 1, 100], '(s)', ['RobotConfig/Body/Type']],
  ['getDataReply', reply, 15, [2, 1, 100], 'm', 'juliette'],
  ['timedMoveToCall', call, 16, [3, 1, 101], '(ffff)', [0.5, 0, 0, 2]],
  ['timedMoveToReply', reply, 16, [3, 1, 101], 'b', true],
  ['configuredMoveToCall', call, 17, [3, 1, 102], '(fffm)', [0.5, 0, 0, [['MaxVelXY', 0.25]]]],
  ['configuredMoveToReply', reply, 17, [3, 1, 102], 'b', true],
  ['angleInterpolationCall', call, 18, [3, 1, 107], '(mmmb)', [HEAD_JOINTS, [0, 0.5], [1, 1.5], true]],
  ['angleInterpolationReply', reply, 18, [3, 1, 107], 'v', null],
  ['getAnglesCall', call, 19, [3, 1, 108], '(mb)', [HEAD_JOINTS, true]],
  ['getAnglesReply', reply, 19, [3, 1, 108], '[f]', [0.25, 0.25]],
  ['killTasksCall', call, 20, [3, 1, 109], '([s])', [['HeadYaw']]],
  ['killTasksReply', reply, 20, [3, 1, 109], 'v', null],
  ['animatedSayCall', call, 21, [6, 1, 100], '(sm)', ['Café', { bodyLanguageMode: 'contextual' }]],
  ['animatedSayReply', reply, 21, [6, 1, 100], 'v', null],
  ['subscribeCameraCall', call, 22, [5, 1, 100], '(siiii)', ['TiltPad', 0, 9, 9, 5]],
  ['subscribeCameraReply', reply, 22, [5, 1, 100], 's', 'TiltPad_9'],
  ['getImageCall', call, 23, [5, 1, 101], '(s)', ['TiltPad_9']],
  ['missingDataCall', call, 24, [2, 1, 100], '(s)', ['Missing']],
  ['missingDataError', error, 24, [2, 1, 100], 'm', 'ALMemory::getData Data not found: Missing'],
  ['sayCall', call, 25, [4, 1, 100], '(s)', ['Hello there']],
  ['sayCancel', cancel, 26, [4, 1, 100], 'I', 25],
  ['sayCanceled', canceled, 25, [4, 1, 100], 'v', null],
];

function readMessage(name) {
  return createMessageReader()(LIBQI_MESSAGES[name])[0];
}

function createImage(pixels) {
  return [4, 2, 2, 9, 1000, 500, pixels, 0, 0.5, 0.25, -0.5, -0.25];
}

describe.each(MESSAGE_CASES)('%s', (name, type, id, address, signature, value) => {
  test('encodes to the captured bytes', () => {
    const payload = encodeValue(signature, value);

    expect(encodeMessage({ id, type, flags: 0, address, payload })).toEqual(LIBQI_MESSAGES[name]);
  });

  test('decodes from the captured bytes', () => {
    const { payload, ...header } = readMessage(name);

    expect(header).toEqual({ id, type, flags: 0, address });
    expect(decodeValue(signature, payload)).toEqual(value);
  });
});

describe.each([
  ['authenticateReply', '{sm}', 'I', AUTH_RESULT, AUTH_RESULT],
  ['getImageReply', 'm', 'i', createImage(PIXELS), createImage(PIXELS.toString('base64'))],
])('%s, which has dynamic integers', (name, signature, integerCode, value, decodedValue) => {
  test('encodes to the captured payload', () => {
    const getSignature = (member) =>
      Number.isInteger(member) ? integerCode : inferSignature(member);

    expect(encodeValue(signature, value, getSignature)).toEqual(readMessage(name).payload);
  });

  test('decodes from the captured payload', () => {
    expect(decodeValue(signature, readMessage(name).payload)).toEqual(decodedValue);
  });
});

describe('metaObjectReply', () => {
  const fullSignature = '({I(Issss[(ss)]s)}{I(Iss)}{I(Iss)}s)';
  const { payload } = readMessage('metaObjectReply');
  const methods = metaObjectSchema.parse(decodeValue(META_OBJECT_METHOD.returnSignature, payload));

  test('encodes back to the captured payload', () => {
    expect(encodeValue(fullSignature, decodeValue(fullSignature, payload))).toEqual(payload);
  });

  test('lists the methods', () => {
    expect(methods).toHaveLength(15);
    expect(methods.at(-1)).toEqual({
      name: 'getData',
      actionId: 100,
      parameterSignature: '(s)',
      returnSignature: 'm',
    });
  });

  test('has an annotated signature that parses as the plain one', () => {
    const { returnSignature } = methods.find(({ name }) => name === 'metaObject');

    expect(parseSignature(returnSignature)).toEqual(parseSignature(fullSignature));
  });
});
