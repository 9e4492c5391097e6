import { createHmac } from 'node:crypto';
import { Refusal } from '@fleet/core/refusal';
import { getConnInfo } from '@hono/node-server/conninfo';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from '../services';
import type { RequestContext } from './routes';

/** Only the entries that our own proxies appended to `X-Forwarded-For` are believed. */
export function clientAddress(c: RequestContext): string {
  const hops = c.var.services.settings.PROXY_HOPS;
  const forwarded = hops > 0 ? c.req.header('X-Forwarded-For')?.split(',').at(-hops)?.trim() : undefined;
  return forwarded ?? getConnInfo(c).remote.address ?? '';
}

export interface TryLimit {
  /** Refuses once the subject's tries are used up. */
  check(c: RequestContext, subject: string): Promise<void>;
  /** Uses one try, and refuses if there was none left. */
  spend(c: RequestContext, subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so all servers share the limit. */
export function tryLimit({ database, settings }: Services, name: string, tries: number, minutes: number): TryLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });
  const keyOf = (subject: string): string => createHmac('sha256', settings.TOKEN_SECRET).update(subject).digest('hex');

  function refuse(c: RequestContext, { msBeforeNext }: RateLimiterRes): never {
    c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
    throw new Refusal('too_many_tries', `Too many tries. Try again in ${Math.ceil(msBeforeNext / 60_000)} min.`);
  }

  return {
    async check(c, subject) {
      const used = await limiter.get(keyOf(subject));
      if (used?.remainingPoints === 0) refuse(c, used);
    },
    async spend(c, subject) {
      await limiter.consume(keyOf(subject)).catch((error: unknown) => {
        if (error instanceof RateLimiterRes) refuse(c, error);
        throw error;
      });
    },
  };
}
