import { runInThisContext } from 'node:vm';

import { WebSocket } from 'ws';

// A phone has both globals. Node 20 has no WebSocket, and jest-expo replaces fetch with a mock.
Object.assign(globalThis, { WebSocket, fetch: runInThisContext('fetch') });
