import { changesPage } from '@fleet/core/records/changes-page';
import { z } from 'zod';
import { createRoutes, describe, queryOf, reading } from '../http/routes';
import { changesSince } from './changes';

const query = z.object({ since: z.string().optional(), limit: z.coerce.number().int().min(1).max(2000).default(2000) });

export const changesRoutes = createRoutes();

describe(changesRoutes, 'get', '/changes', {
  summary: 'What changed since a cursor; with none, everything',
  query,
  reply: changesPage,
});
changesRoutes.get('/changes', async (c) => {
  const { since, limit } = queryOf(c, query);
  return c.json(await reading(c, (scope) => changesSince(scope, since, limit)));
});
