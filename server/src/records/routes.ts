import { randomUUID } from 'node:crypto';
import type { Edit } from '@fleet/core/edits/edit';
import type { Filter } from '@fleet/core/edits/lookup';
import * as field from '@fleet/core/records/fields';
import { type Kind, kinds } from '@fleet/core/records/kinds';
import { sql } from 'kysely';
import { z } from 'zod';
import { listOf, listQuery, pageOf } from '../http/paging';
import {
  backdated,
  bodyOf,
  createRoutes,
  describe,
  idParam,
  queryOf,
  type Routes,
  reading,
  writing,
} from '../http/routes';
import { type Serving, saveRecord } from './save-record';
import { findEncoded } from './store';
import { shown, shownSchema, showRecord, type View } from './view';
import { applyEdit } from './write';

const clientId = z.object({ id: field.id.optional() });
const dependentCount = z.coerce.number().int().min(0).optional();
const updateQuery = z.object({
  dependents: dependentCount.describe('Refuse if more receipts than this would be deleted.'),
});
const deleteQuery = z.object({
  dependents: dependentCount.describe('Refuse if more records than this would go with it.'),
});

/** `GET` of those records of a kind that meet a filter. */
export function listRoute<K extends Kind>(kind: K, summary: string, filter: Filter<K>, view?: View<K>): Routes {
  const { path } = kinds[kind];
  const routes = createRoutes();
  describe(routes, 'get', path, { summary, query: listQuery, reply: listOf(shownSchema(kind, view)) });
  routes.get(path, async (c) => {
    const { cursor, limit } = queryOf(c, listQuery);
    const rest = { ...filter, ...(cursor && { id: { after: cursor } }) };
    const rows = await reading(c, (scope) => findEncoded(scope, kind, rest, sql`order by id limit ${limit + 1}`));
    const now = c.var.services.now();
    const items = rows.map((row) => shown(c.var.session.accountId, row, now, view));
    return c.json(pageOf(items, limit));
  });
  return routes;
}

/** `GET` of a kind's list and of one record. */
export function readOnlyRoutes<K extends Kind>(kind: K, view?: View<K>): Routes {
  const { path, noun } = kinds[kind];
  const routes = listRoute(kind, `List each ${noun}`, {}, view);
  describe(routes, 'get', `${path}/{id}`, { summary: `Read one ${noun}`, reply: shownSchema(kind, view) });
  routes.get(`${path}/:id`, async (c) =>
    c.json(await reading(c, (scope) => showRecord(scope, kind, idParam(c), c.var.services.now(), view))),
  );
  return routes;
}

/** `PATCH` of one record. */
export function updateRoute<K extends Kind>(kind: K, serving: Serving<K> = {}): Routes {
  const { path, noun, update } = kinds[kind];
  const routes = createRoutes();
  describe(routes, 'patch', `${path}/{id}`, {
    summary: `Change one ${noun}`,
    query: updateQuery,
    body: z.object({ ...update.shape, ...acceptedBy(serving.view) }),
    reply: shownSchema(kind, serving.view),
  });
  routes.patch(`${path}/:id`, async (c) =>
    c.json(await saveRecord(c, { action: 'update', kind, id: idParam(c), ...queryOf(c, updateQuery) }, serving)),
  );
  return routes;
}

/** All five verbs for a kind. Core's `effectsOf` checks each edit, as it did on the phone. */
export function recordRoutes<K extends Kind>(kind: K, serving: Serving<K> = {}): Routes {
  const { path, noun, create } = kinds[kind];
  const routes = readOnlyRoutes(kind, serving.view);
  routes.route('/', updateRoute(kind, serving));

  describe(routes, 'post', path, {
    summary: `Create one ${noun}`,
    body: z.object({ ...clientId.shape, ...create.shape, ...acceptedBy(serving.view) }),
    reply: shownSchema(kind, serving.view),
    status: 201,
  });
  routes.post(path, async (c) => {
    const { id = randomUUID() } = await bodyOf(c, clientId);
    return c.json(await saveRecord(c, { action: 'create', kind, id }, serving), 201);
  });

  describe(routes, 'delete', `${path}/{id}`, {
    summary: `Delete one ${noun}, and what belongs to it`,
    query: deleteQuery,
  });
  routes.delete(`${path}/:id`, async (c) => {
    const edit: Edit = { action: 'delete', kind, id: idParam(c), ...queryOf(c, deleteQuery) };
    await writing(c, async (write) => void (await applyEdit(backdated(c, write), edit)));
    return c.body(null, 204);
  });
  return routes;
}

function acceptedBy<K extends Kind>(view: View<K> | undefined): z.ZodRawShape {
  return view?.accept ? z.object(view.shape).partial().shape : {};
}
