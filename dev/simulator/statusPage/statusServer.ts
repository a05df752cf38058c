import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import type { Simulator } from '../startSimulator';
import { LOOPBACK_HOST, startListening, stopListening } from '../tcpServer';
import { applyControls, controlsSchema, createInitialControls } from './controls';
import { createSnapshot } from './snapshot';

const PAGE_PATH = path.join(__dirname, 'page.html');

export interface StatusServer {
  url: string;
  close: () => Promise<void>;
}

interface HttpReply {
  status: number;
  contentType: string;
  body: string | Buffer;
}

function createJsonReply(status: number, value: object): HttpReply {
  return { status, contentType: 'application/json', body: JSON.stringify(value) };
}

function createErrorReply(error: Error): HttpReply {
  if (error instanceof z.ZodError) return createJsonReply(400, { error: z.prettifyError(error) });
  return createJsonReply(error.name === 'SyntaxError' ? 400 : 500, { error: error.message });
}

/**
 * Serves the status page on loopback. Changes use PUT and DELETE, which a browser does not send
 * from another origin without CORS headers.
 */
export async function startStatusServer(
  simulator: Simulator,
  description: string,
  port = 0,
): Promise<StatusServer> {
  let controls = createInitialControls(simulator);

  async function handleRequest(request: IncomingMessage): Promise<HttpReply> {
    const route = `${request.method} ${request.url}`;
    switch (route) {
      case 'GET /':
        return { status: 200, contentType: 'text/html', body: await readFile(PAGE_PATH) };
      case 'GET /snapshot':
        return createJsonReply(200, { description, ...createSnapshot(simulator) });
      case 'GET /controls':
        return createJsonReply(200, {
          controls,
          faultTargets: controlsSchema.shape.faultTarget.options,
        });
      case 'PUT /controls':
        controls = controlsSchema.parse(await json(request));
        applyControls(simulator, controls);
        return createJsonReply(200, {});
      case 'DELETE /connections':
        simulator.faults.closeConnections();
        return createJsonReply(200, {});
      default:
        return createJsonReply(404, { error: `Unknown route=${route}` });
    }
  }

  const server = createServer((request, response) => {
    void handleRequest(request)
      .catch(createErrorReply)
      .then(({ status, contentType, body }) => {
        response.writeHead(status, { 'Content-Type': `${contentType}; charset=utf-8` }).end(body);
      });
  });

  return {
    url: `http://${LOOPBACK_HOST}:${await startListening(server, port)}`,
    close() {
      server.closeAllConnections();
      return stopListening(server);
    },
  };
}
