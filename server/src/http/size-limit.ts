import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { Refusal, refusalStatuses } from '@fleet/core/refusal';
import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { stream } from 'hono/streaming';
import { errorBody } from './errors';

const LINGER_MS = 10_000;

/**
 * The refusal goes out at once, but the connection stays open until the client stops sending.
 * Closed any sooner, it would be reset, and the client would never learn why.
 */
export function sizeLimit(maxSize: number, message: string): MiddlewareHandler {
  const refusal = Buffer.from(JSON.stringify(errorBody(new Refusal('too_large', message))));
  return bodyLimit({
    maxSize,
    onError(c) {
      c.header('Content-Type', 'application/json');
      c.header('Content-Length', String(refusal.length));
      c.header('Connection', 'close');
      c.status(refusalStatuses.too_large);
      return stream(c, async (reply) => {
        await reply.write(refusal);
        await discardRest((c.env as HttpBindings).incoming);
      });
    },
  });
}

function discardRest(request: IncomingMessage): Promise<void> {
  request.removeAllListeners('data').resume();
  return finished(request, { signal: AbortSignal.timeout(LINGER_MS) }).catch(() => {});
}
