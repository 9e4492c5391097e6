import { Refusal, refusalStatuses } from '@fleet/core/refusal';
import { z } from 'zod';
import type { RequestContext } from './routes';

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

const LOCK_NOT_AVAILABLE = '55P03';

/** The one place where an error becomes a reply. */
export function replyToError(error: NodeJS.ErrnoException, c: RequestContext): Response {
  if (error.code === LOCK_NOT_AVAILABLE) {
    c.header('Retry-After', '2');
    return replyToError(new Refusal('busy', 'The account is busy with another change; try again'), c);
  }
  if (error instanceof Refusal) {
    const { code, message, fields } = error;
    return c.json({ error: { code, message, fields } }, refusalStatuses[code]);
  }
  c.var.services.log.error({ err: error, requestId: c.var.requestId }, 'request failed');
  return c.json({ error: { code: 'internal', message: 'Something went wrong on the server' } }, 500);
}
