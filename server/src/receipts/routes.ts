import { Readable } from 'node:stream';
import { archiveRequest } from '@fleet/core/receipts/archive';
import { formatOf, IMAGE_LIMIT, IMAGE_TOO_LARGE } from '@fleet/core/receipts/image';
import { Refusal } from '@fleet/core/refusal';
import { bodyOf, describe, idParam, reading, writing } from '../http/routes';
import { sizeLimit } from '../http/size-limit';
import { recordRoutes } from '../records/routes';
import { findEntries, zipped } from './archive';
import { findImage, storeImage } from './images';

export const receiptRoutes = recordRoutes('receipts');

describe(receiptRoutes, 'put', '/receipts/{id}/image', {
  summary: 'Store a receipt’s image: JPEG, PNG or WebP, up to 5 MB',
  body: 'application/octet-stream',
});
receiptRoutes.put('/receipts/:id/image', sizeLimit(IMAGE_LIMIT, IMAGE_TOO_LARGE), async (c) => {
  const bytes = Buffer.from(await c.req.arrayBuffer());
  formatOf(bytes);
  await writing(c, (write) => storeImage(write, idParam(c), bytes));
  return c.body(null, 204);
});

describe(receiptRoutes, 'get', '/receipts/{id}/image', { summary: 'Read a receipt’s image', reply: 'image/*' });
receiptRoutes.get('/receipts/:id/image', async (c) => {
  const bytes = await reading(c, (scope) => findImage(scope, idParam(c)));
  if (!bytes) throw new Refusal('not_found', 'This receipt’s picture has not reached the server');
  return c.body(bytes, 200, { 'Content-Type': formatOf(bytes).type, 'X-Content-Type-Options': 'nosniff' });
});

describe(receiptRoutes, 'post', '/receipts/archive', {
  summary: 'Pack the receipts of some expenses into one archive',
  body: archiveRequest,
  reply: 'application/zip',
});
receiptRoutes.post('/receipts/archive', async (c) => {
  const { expenseIds } = await bodyOf(c, archiveRequest);
  const entries = await reading(c, (scope) => findEntries(scope, expenseIds));
  // A transaction for each image, so that a slow download holds no connection.
  const archive = zipped(entries, (id) => reading(c, (scope) => findImage(scope, id)));
  return c.body(Readable.toWeb(Readable.from(archive)) as ReadableStream, 200, { 'Content-Type': 'application/zip' });
});
