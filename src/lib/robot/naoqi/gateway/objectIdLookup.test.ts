import { createObjectIdLookup } from './objectIdLookup';

/** Answers the requests in order, each in a task of its own. An `Error` is a refusal. */
function createLookup(replies: (number | Error)[]) {
  return createObjectIdLookup(async () => {
    const reply = replies.shift();
    await new Promise(setImmediate);
    if (reply instanceof Error) throw reply;
    return reply;
  });
}

test('looks up again both services that received the same id', async () => {
  const lookUpObjectId = createLookup([0, 1, 0, 2, 3]);

  const objectIds = await Promise.all(
    ['ALMotion', 'ALMemory', 'ALTextToSpeech'].map(lookUpObjectId),
  );

  expect(objectIds).toEqual([2, 1, 3]);
});

test('resolves although a concurrent lookup is refused', async () => {
  const lookUpObjectId = createLookup([0, new Error('Unknown service')]);

  const outcomes = await Promise.allSettled(['ALMotion', 'ALMissing'].map(lookUpObjectId));

  expect(outcomes).toMatchObject([{ value: 0 }, { status: 'rejected' }]);
});

test('rejects if the gateway keeps returning the same id', async () => {
  const lookUpObjectId = createLookup(Array(100).fill(0));

  const objectIds = Promise.all(['ALMotion', 'ALMemory'].map(lookUpObjectId));

  await expect(objectIds).rejects.toMatchObject({ code: 'invalidReply' });
});
