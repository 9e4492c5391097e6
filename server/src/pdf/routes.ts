import { printout } from '@fleet/core/exports/printout';
import { bodyOf, createRoutes, describe, type Routes, reading } from '../http/routes';
import { tryLimit } from '../http/try-limit';
import { accountOf } from '../records/store';
import type { Services } from '../services';
import { printoutPdf } from './printout-pdf';

/** The phone sends the figures that it shows, so the pages agree with the screen even while edits wait to be sent. */
export function pdfRoutes(services: Services): Routes {
  const routes = createRoutes();
  const limit = tryLimit(services, 'pdf', 60, 10);

  describe(routes, 'post', '/pdf', { summary: 'Set tables as a PDF', body: printout, reply: 'application/pdf' });
  routes.post('/pdf', async (c) => {
    const contents = await bodyOf(c, printout);
    await limit.spend(c, c.var.session.accountId);
    const { currency } = await reading(c, (scope) => accountOf(scope));
    return c.body(new Uint8Array(await printoutPdf(contents, currency)), 200, { 'Content-Type': 'application/pdf' });
  });
  return routes;
}
