import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { MiddlewareHandler } from 'hono';
import { accepts } from 'hono/accepts';

const WORTH_COMPRESSING_BYTES = 1024;
const QUICKLY = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

/** Hono's own `compress` has no setting for the level, and at the default one it takes longer than most queries. */
export const compression: MiddlewareHandler = async (c, next) => {
  await next();
  const encoding = accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
  if (encoding !== 'gzip' || !c.res.ok || !c.res.headers.get('Content-Type')?.startsWith('application/json')) return;

  const bytes = await c.res.arrayBuffer();
  const isLong = bytes.byteLength >= WORTH_COMPRESSING_BYTES;
  c.res = new Response(isLong ? await promisify(gzip)(bytes, QUICKLY) : bytes, c.res);
  if (isLong) c.res.headers.set('Content-Encoding', encoding);
};
