import { Refusal, refusalStatuses } from '@fleet/core/refusal';
import { routePath } from 'hono/route';
import { z } from 'zod';
import { isLockTimeout } from '../records/write';
import type { RequestContext } from './routes';

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

export const errorBody = ({ code, message, fields }: Refusal): z.output<typeof errorReply> => ({
  error: { code, message, fields },
});

/** The "no" that an error stands for, unless it is a fault of ours. */
export function asRefusal(error: NodeJS.ErrnoException): Refusal | undefined {
  if (isLockTimeout(error)) return new Refusal('busy', 'The account is busy with another change; try again');
  return error instanceof Refusal ? error : undefined;
}

/** The one place where an error becomes the API's reply. */
export function replyToError(error: NodeJS.ErrnoException, c: RequestContext): Response {
  const hasClientDisconnected = error.code === 'ECONNRESET' && c.req.raw.signal.aborted;
  const refusal = hasClientDisconnected ? new Refusal('bad_request', 'The body is incomplete') : asRefusal(error);
  if (refusal) {
    if (refusal.code === 'busy') c.header('Retry-After', '2');
    return c.json(errorBody(refusal), refusalStatuses[refusal.code]);
  }
  reportRequestError(error, c);
  return c.json({ error: { code: 'internal', message: 'Something went wrong on the server' } }, 500);
}

export function reportRequestError(error: unknown, c: RequestContext): void {
  // A route that needs no token has no session.
  const { services, requestId, session } = c.var;
  services.reportError(error, { during: `${c.req.method} ${routePath(c)}`, accountId: session?.accountId, requestId });
}
