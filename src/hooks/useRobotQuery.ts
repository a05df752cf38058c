import { useEffect, useState } from 'react';

import { useMessageStore } from './stores/coreStores';

type QueryResult<Value> =
  | { status: 'unavailable' | 'pending' | 'failed'; value?: undefined }
  | { status: 'succeeded'; value: Value };

/**
 * Calls `query`, an optional member of the connected robot's client, on mount and for each new
 * connection. A failure is shown as a message.
 */
export function useRobotQuery<Value>(
  query: (() => Promise<Value>) | undefined,
): QueryResult<Value> {
  const handleError = useMessageStore((state) => state.handleError);
  const [settled, setSettled] = useState<{ query: typeof query; result: QueryResult<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    query?.().then(
      (value) => {
        if (isCurrent) setSettled({ query, result: { status: 'succeeded', value } });
      },
      (error: unknown) => {
        if (!isCurrent) return;
        setSettled({ query, result: { status: 'failed' } });
        handleError(error);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [query, handleError]);

  if (!query) return { status: 'unavailable' };
  return settled?.query === query ? settled.result : { status: 'pending' };
}
