import { buffer } from 'node:stream/consumers';
import type { Printout } from '@fleet/core/exports/printout';
import { writtenMoney } from '@fleet/core/exports/written-money';
import type { CellText } from './columns';
import { createPdf, drawFooters, drawHeading, drawParagraph, hasRoom, MARGIN, ONE_LINE, styled } from './page';
import { drawTable } from './table';
import { shortened } from './wrap';

const LABEL_WIDTH = 96;
/** Any row then fits on a page. */
const CELL_LENGTH = 400;
const letterPaperCurrencies = ['USD', 'CAD', 'MXN'];

function cellText(currency: string): CellText {
  const numbers = new Intl.NumberFormat('en');
  const money = writtenMoney(currency);
  return (cell) => {
    if (cell === null || typeof cell === 'string') return shortened(cell ?? '', CELL_LENGTH);
    return typeof cell === 'number' ? numbers.format(cell) : money(cell.amount);
  };
}

export async function printoutPdf({ title, facts, tables, notes }: Printout, currency: string): Promise<Buffer> {
  const pdf = createPdf(title, letterPaperCurrencies.includes(currency) ? 'LETTER' : 'A4');
  await drawParagraph(pdf, 'title', title);
  pdf.y += 6;
  for (const [label, value] of facts) {
    if (!hasRoom(pdf, 32)) pdf.addPage();
    styled(pdf, 'label').text(shortened(label, 18), MARGIN, pdf.y, ONE_LINE);
    await drawParagraph(pdf, 'body', value, LABEL_WIDTH);
  }
  const textOf = cellText(currency);
  for (const table of tables) await drawTable(pdf, table, textOf);
  if (notes.length > 0) await drawHeading(pdf, 'Notes', 56);
  for (const note of notes) await drawParagraph(pdf, 'body', note);
  drawFooters(pdf, title);
  pdf.end();
  return buffer(pdf);
}
