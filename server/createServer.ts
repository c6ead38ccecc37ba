import { STATUS_CODES } from 'node:http';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { diagnosticsRoutes } from './diagnosticsRoutes';
import { packageRoutes } from './packageRoutes';
import { refuse } from './refuse';

export interface ServerOptions {
  packageFolder: string;
  diagnosticsFolder: string;
  /** The exported preview, to serve from the same origin. */
  webFolder?: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed, with commas between. */
  trustedProxies?: string;
}

type RequestError = FastifyError & { headers?: Record<string, string> };

const REQUEST_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    // A request log would hold addresses and headers.
    logger: false,
    forceCloseConnections: true,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
  });

  server.setNotFoundHandler((_, reply) => refuse(reply, 404, 'There is nothing at this address.'));
  server.setErrorHandler((error: RequestError, _, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) return refuse(reply.headers(error.headers ?? {}), status, error.message);
    console.error(`The server failed: ${error.code ?? error.name}`);
    return refuse(reply, status, STATUS_CODES[status] ?? 'The server failed.');
  });

  await server.register(packageRoutes, { folder: options.packageFolder });
  await server.register(diagnosticsRoutes, { folder: options.diagnosticsFolder });
  if (options.webFolder) {
    await server.register(fastifyStatic, { root: options.webFolder, decorateReply: false });
  }
  return server;
}
