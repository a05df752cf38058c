import { formatCallFrame, parseFrame } from './gatewayFrames';

describe('parseFrame', () => {
  test.each([
    ['1::', { type: 'connect' }],
    ['0::', { type: 'disconnect' }],
    ['2::', { type: 'heartbeat' }],
    ['6:::31', { type: 'acknowledgement', callId: 31 }],
  ])('parses the control frame %s', (frame, expected) => {
    expect(parseFrame(frame)).toEqual(expected);
  });

  test('parses a void reply, which has no result', () => {
    const frame = '5:::{"args": {"idm": 8}, "name": "reply"}';

    expect(parseFrame(frame)).toEqual({ type: 'reply', callId: 8, result: undefined });
  });

  test.each([
    ['false', false],
    ['true', true],
    ['0', 0],
    ['64', 64],
    ['[0.25, 0, 0]', [0.25, 0, 0]],
    ['"\\u3088\\u3046 \\ud83e\\udd16 1::\\n\\""', 'よう 🤖 1::\n"'],
    [
      '{"pyobject": 0, "metaobject": {"methods": {"120": {"uid": 120, "name": "rest"}}}}',
      { pyobject: 0, metaobject: { methods: { 120: { uid: 120, name: 'rest' } } } },
    ],
  ])('parses a reply with the result %s', (json, result) => {
    const frame = `5:::{"args": {"idm": 8, "result": ${json}}, "name": "reply"}`;

    expect(parseFrame(frame)).toEqual({ type: 'reply', callId: 8, result });
  });

  test('parses an error with its text', () => {
    const frame = `5:::{"args": {"idm": 8, "result": "no attribute 'wave'"}, "name": "error"}`;

    expect(parseFrame(frame)).toEqual({
      type: 'error',
      callId: 8,
      errorText: "no attribute 'wave'",
    });
  });

  test('parses a signal, which has no call id', () => {
    const result = '{"link": 4, "data": [1], "signal": "touched", "obj": 2}';

    expect(parseFrame(`5:::{"args": {"result": ${result}}, "name": "signal"}`)).toEqual({
      type: 'signal',
    });
  });

  test.each([
    '',
    '5:::{',
    '5:::null',
    '5:::{"name": "reply", "args": [{"idm": 8}]}',
    '5:::{"name": "reply", "args": {"idm": "8"}}',
    '6:::',
    new ArrayBuffer(4),
  ])('classifies %p as malformed', (data) => {
    expect(parseFrame(data)).toEqual({ type: 'malformed' });
  });
});

describe('formatCallFrame', () => {
  const call = { callId: 3, objectId: 0, method: 'rest', args: [], requestsAcknowledgement: false };

  test.each([
    ['2', 'member'],
    ['1.0', 'method'],
  ] as const)('on endpoint %s names the method by the key %s', (endpoint, key) => {
    expect(formatCallFrame(endpoint, call)).toBe(
      `5:::{"name":"call","args":[{"idm":3,"params":{"obj":0,"${key}":"rest","args":[]}}]}`,
    );
  });

  test('requests an acknowledgement under the call id', () => {
    expect(formatCallFrame('2', { ...call, requestsAcknowledgement: true })).toMatch(/^5:3\+::\{/);
  });
});
