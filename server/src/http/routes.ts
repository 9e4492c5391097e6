import { MADE_AT_HEADER } from '@fleet/core/edits/edit';
import { VERSION_HEADER } from '@fleet/core/records/changes-page';
import * as field from '@fleet/core/records/fields';
import { Refusal, validOrRefused } from '@fleet/core/refusal';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod';
import type { Session } from '../auth/sessions';
import { readAccount, type Scope } from '../db/scope';
import { type Write, writeAccount } from '../records/write';
import type { Services } from '../services';
import { errorReply } from './errors';

export interface Env {
  Variables: { services: Services; session: Session; requestId: string };
}
export type Routes = OpenAPIHono<Env>;
export type RequestContext = Context<Env>;

export const createRoutes = (): Routes => new OpenAPIHono<Env>();

interface Operation {
  summary: string;
  query?: z.ZodObject;
  /** A schema for JSON, or the media type of plain bytes. */
  body?: z.ZodType | string;
  reply?: z.ZodType | string;
  status?: number;
  needsToken?: false;
}

function contentOf(
  form: z.ZodType | string,
): NonNullable<RouteConfig['responses'][string] & { content: object }>['content'] {
  return typeof form === 'string'
    ? { [form]: { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema: form } };
}

/** Adds a route to `/openapi.json`, from the schemas that its handler parses with. */
export function describe(routes: Routes, method: RouteConfig['method'], path: string, operation: Operation): void {
  const { summary, query, body, reply, status = reply ? 200 : 204, needsToken = true } = operation;
  routes.openAPIRegistry.registerPath({
    method,
    path,
    summary,
    security: needsToken ? [{ bearer: [] }] : [],
    request: {
      query,
      params: path.includes('{id}') ? z.object({ id: z.guid() }) : undefined,
      body: body ? { required: true, content: contentOf(body) } : undefined,
    },
    responses: {
      [status]: { description: 'Done', content: reply ? contentOf(reply) : undefined },
      default: { description: 'Refused', content: contentOf(errorReply) },
    },
  });
}

export function bearerToken(c: RequestContext): string {
  return /^Bearer (.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
}

export function idParam(c: RequestContext): string {
  const id = field.id.safeParse(c.req.param('id'));
  if (!id.success) throw new Refusal('not_found', 'There is no record with this id');
  return id.data;
}

export function queryOf<Query>(c: RequestContext, schema: z.ZodType<Query>): Query {
  return validOrRefused(schema.safeParse(c.req.query()));
}

export async function bodyOf<Body>(c: RequestContext, schema: z.ZodType<Body>): Promise<Body> {
  const json: unknown = await c.req.json().catch(() => {
    throw new Refusal('bad_request', 'The body is not valid JSON');
  });
  return validOrRefused(schema.safeParse(json));
}

/** Reads the signed-in account. */
export function reading<Result>(c: RequestContext, work: (scope: Scope) => Promise<Result>): Promise<Result> {
  return readAccount(c.var.services.database, c.var.session.accountId, work);
}

/** Writes to the signed-in account, once for each `Idempotency-Key`. The reply must be plain JSON. */
export async function writing<Reply>(
  c: RequestContext,
  work: (write: Write) => Promise<Reply>,
  accountId = c.var.session.accountId,
): Promise<Reply> {
  const key = c.req.header('Idempotency-Key');
  if (key && key.length > 200) throw new Refusal('bad_request', 'An Idempotency-Key has at most 200 characters');
  const idempotency = key ? { key, request: `${c.req.method} ${c.req.path}` } : undefined;
  const { reply, version } = await writeAccount(c.var.services, accountId, work, idempotency);
  c.header(VERSION_HEADER, String(version));
  return reply;
}

/** The write, at the time that the host made the edit. A phone's clock may be wrong, which must not cost the edit. */
export function backdated(c: RequestContext, write: Write): Write {
  const madeAt = field.instant.safeParse(c.req.header(MADE_AT_HEADER)).data;
  return madeAt && madeAt < write.now ? { ...write, now: madeAt } : write;
}
