import { randomUUID } from 'node:crypto';
import { type Edit, MADE_AT_HEADER } from '@fleet/core/edits/edit';
import type { Filter } from '@fleet/core/edits/lookup';
import type { Change } from '@fleet/core/records/books';
import * as field from '@fleet/core/records/fields';
import { type EncodedOf, type Kind, kinds } from '@fleet/core/records/kinds';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import type { Instant } from '@fleet/core/time/zones';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Scope } from '../db/scope';
import {
  bodyOf,
  createRoutes,
  describe,
  queryOf,
  type RequestContext,
  type Routes,
  reading,
  writing,
} from '../http/routes';
import { findEncoded } from './store';
import { applyEdit, type Write } from './write';

type Fields = Record<string, unknown>;

/** Fields that the API has and the stored record does not. */
export interface View<K extends Kind> {
  shape: Record<string, z.ZodType>;
  show(record: EncodedOf<K>, now: Instant): Fields;
  accept(body: Fields, now: Instant): Fields;
}

const plainView = { shape: {}, show: () => ({}), accept: (body: Fields) => body };
const anyFields = z.record(z.string(), z.unknown(), { error: 'Send a JSON object' });
const clientId = z.object({ id: field.id.optional() });
const deleteQuery = z.object({
  dependents: z.coerce.number().int().min(0).optional().describe('Refuse if more records than this would go with it.'),
});

export const listQuery = z.object({
  cursor: z.guid('Pass the nextCursor of the page before').optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

export const listOf = (item: z.ZodType): z.ZodType =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Makes a page from rows in id order, of which one more than `limit` was asked for. */
export function pageOf<Item extends { id: string }>(
  rows: Item[],
  limit: number,
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** `GET` of a kind's list and of one record. */
export function readOnlyRoutes<K extends Kind>(kind: K, view: View<K> = plainView): Routes {
  const { path, noun, record } = kinds[kind];
  const reply = z.object({ ...record.shape, ...view.shape });
  const routes = createRoutes();

  describe(routes, 'get', path, { summary: `List each ${noun}`, query: listQuery, reply: listOf(reply) });
  routes.get(path, async (c) => {
    const { cursor, limit } = queryOf(c, listQuery);
    const filter = (cursor ? { id: { after: cursor } } : {}) as Filter<K>;
    const rows = await reading(c, (scope) => findEncoded(scope, kind, filter, sql`order by id limit ${limit + 1}`));
    const now = c.var.services.now();
    return c.json(
      pageOf(
        rows.map((row) => shown(row, view, now)),
        limit,
      ),
    );
  });

  describe(routes, 'get', `${path}/{id}`, { summary: `Read one ${noun}`, reply });
  routes.get(`${path}/:id`, async (c) =>
    c.json(await reading(c, (scope) => showRecord(scope, kind, idParam(c), c.var.services.now(), view))),
  );
  return routes;
}

/** All five verbs for a kind. Core's `effectsOf` checks each edit, as it did on the phone. */
export function recordRoutes<K extends Kind>(kind: K, view: View<K> = plainView): Routes {
  const { path, noun, record, create, update } = kinds[kind];
  const reply = z.object({ ...record.shape, ...view.shape });
  const accepted = z.object(view.shape).partial().shape;
  const routes = readOnlyRoutes(kind, view);

  const body = z.object({ ...clientId.shape, ...create.shape, ...accepted });
  describe(routes, 'post', path, { summary: `Create one ${noun}`, body, reply, status: 201 });
  routes.post(path, async (c) => {
    const { id = randomUUID() } = await bodyOf(c, clientId);
    return c.json(await saveRecord(c, { action: 'create', kind, id }, { view }), 201);
  });

  describe(routes, 'patch', `${path}/{id}`, {
    summary: `Change one ${noun}`,
    body: z.object({ ...update.shape, ...accepted }),
    reply,
  });
  routes.patch(`${path}/:id`, async (c) =>
    c.json(await saveRecord(c, { action: 'update', kind, id: idParam(c) }, { view })),
  );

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

interface Saving<K extends Kind> {
  view?: View<K>;
  /** What only the server can add to the edit's changes, in the same write. */
  afterwards?(write: Write, changes: Change[]): Promise<void>;
}

/** Applies the request's body as an edit, and returns the record as it then is. */
export async function saveRecord<K extends Kind>(
  c: RequestContext,
  edit: Edit & { kind: K },
  { view = plainView, afterwards }: Saving<K> = {},
): Promise<{ id: string }> {
  const body = await bodyOf(c, anyFields);
  validOrRefused(z.object(view.shape).partial().safeParse(body));
  return writing(c, async (write) => {
    const asMade = backdated(c, write);
    const changes = await applyEdit(asMade, { ...edit, fields: view.accept(body, asMade.now) });
    await afterwards?.(write, changes);
    return showRecord<K>(write, edit.kind, edit.id, write.now, view);
  });
}

/** The write, at the time that the host made the edit. A phone's clock may be wrong, which must not cost the edit. */
export function backdated(c: RequestContext, write: Write): Write {
  const madeAt = field.instant.safeParse(c.req.header(MADE_AT_HEADER)).data;
  return madeAt && madeAt < write.now ? { ...write, now: madeAt } : write;
}

export function idParam(c: RequestContext): string {
  const id = field.id.safeParse(c.req.param('id'));
  if (!id.success) throw new Refusal('not_found', 'There is no record with this id');
  return id.data;
}

async function showRecord<K extends Kind>(
  scope: Scope,
  kind: K,
  id: string,
  now: Instant,
  view: View<K>,
): Promise<{ id: string }> {
  const [row] = await findEncoded(scope, kind, { id } as Filter<K>);
  if (!row) throw new Refusal('not_found', `There is no ${kinds[kind].noun} with this id`);
  return shown(row, view, now);
}

function shown<K extends Kind>(row: EncodedOf<K>, view: View<K>, now: Instant): { id: string } {
  return { ...(row as { id: string }), ...view.show(row, now) };
}
