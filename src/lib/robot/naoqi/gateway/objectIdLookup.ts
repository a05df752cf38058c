import { RobotError } from '../../robotError';

const MAX_ATTEMPT_COUNT = 3;

type LookUpObjectId = (serviceName: string) => Promise<number>;

/**
 * The gateway assigns object ids without a lock, so concurrent lookups can receive the same id,
 * which then addresses only one of their services. The returned function waits for the concurrent
 * replies, and repeats `requestObjectId` for every service whose id is not unique.
 */
export function createObjectIdLookup(requestObjectId: LookUpObjectId): LookUpObjectId {
  const requests: Promise<number | undefined>[] = [];

  return async function lookUpObjectId(serviceName) {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const request = requestObjectId(serviceName);
      requests.push(request.catch(() => undefined));
      const objectId = await request;
      const allObjectIds = await Promise.all(requests);
      if (allObjectIds.indexOf(objectId) === allObjectIds.lastIndexOf(objectId)) return objectId;
    }
    throw new RobotError('invalidReply', `No unique object id for serviceName=${serviceName}`);
  };
}
