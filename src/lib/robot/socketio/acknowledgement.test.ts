import { getAcknowledgementError } from './acknowledgement';

test.each([
  [[]],
  [[null]],
  [[true]],
  [['ok']],
  [['OK']],
  [['pong']],
  [[200]],
  [[{}]],
  [[{ error: null }]],
  [[{ error: false }]],
  [[{ error: 0 }]],
  [[{ ok: true, error: '' }]],
  [[{ status: 'moving', queueLength: 2 }]],
  [[null, { ok: true }]],
  [[null, false]],
])('accepts the arguments %j', (args) => {
  expect(getAcknowledgementError('drive', args)).toBeUndefined();
});

test.each([
  [[{ error: 'Too hot' }], 'Too hot'],
  [[{ error: { code: 7, message: 'Too hot' } }], 'Too hot'],
  [[{ error: true, message: 'Too hot' }], 'Too hot'],
  [[{ error: 500 }], undefined],
  [[{ error: '' }], undefined],
  [[{ ok: false }], undefined],
  [[{ success: 0, reason: 'Too hot' }], 'Too hot'],
  [[{ status: 'error', message: 'Too hot' }], 'Too hot'],
  [[{ status: 503 }], undefined],
  [[null, { error: 'Too hot' }], 'Too hot'],
  [[false], undefined],
  [[false, 'Too hot'], 'Too hot'],
  [['error', 'Too hot'], 'Too hot'],
  [['Error: too hot'], 'Error: too hot'],
])('reads the arguments %j as a refusal with the text %j', (args, refusalText) => {
  expect(getAcknowledgementError('drive', args)).toMatchObject({
    code: 'refused',
    details: { refusalText },
  });
});

test.each([[['moving']], [[0]], [[1]], [[[]]]])('names the event for the ambiguous %j', (args) => {
  expect(getAcknowledgementError('drive', args)).toMatchObject({
    code: 'invalidField',
    details: { event: 'drive', field: 'acknowledgement' },
  });
});
