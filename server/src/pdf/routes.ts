import { printout } from '@fleet/core/exports/printout';
import { bodyOf, createRoutes, describe, reading } from '../http/routes';
import { accountOf } from '../records/store';
import { printoutPdf } from './printout-pdf';

export const pdfRoutes = createRoutes();

// The phone sends the figures that it shows, so the pages agree with the screen even while edits wait to be sent.
describe(pdfRoutes, 'post', '/pdf', { summary: 'Set tables as a PDF', body: printout, reply: 'application/pdf' });
pdfRoutes.post('/pdf', async (c) => {
  const contents = await bodyOf(c, printout);
  const { currency } = await reading(c, (scope) => accountOf(scope));
  return c.body(new Uint8Array(await printoutPdf(contents, currency)), 200, { 'Content-Type': 'application/pdf' });
});
