import { Refusal, refusalStatuses } from '@fleet/core/refusal';
import { routePath } from 'hono/route';
import { z } from 'zod';
import type { RequestContext } from './routes';

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

const LOCK_NOT_AVAILABLE = '55P03';

/** The "no" that an error stands for, unless it is a fault of ours. */
export function asRefusal(error: NodeJS.ErrnoException): Refusal | undefined {
  if (error.code === LOCK_NOT_AVAILABLE)
    return new Refusal('busy', 'The account is busy with another change; try again');
  return error instanceof Refusal ? error : undefined;
}

/** The one place where an error becomes the API's reply. */
export function replyToError(error: Error, c: RequestContext): Response {
  const refusal = asRefusal(error);
  if (refusal) {
    const { code, message, fields } = refusal;
    if (code === 'busy') c.header('Retry-After', '2');
    return c.json({ error: { code, message, fields } }, refusalStatuses[code]);
  }
  reportRequestError(error, c);
  return c.json({ error: { code: 'internal', message: 'Something went wrong on the server' } }, 500);
}

export function reportRequestError(error: unknown, c: RequestContext): void {
  // A route that needs no token has no session.
  const { services, requestId, session } = c.var;
  services.reportError(error, { during: `${c.req.method} ${routePath(c)}`, accountId: session?.accountId, requestId });
}
