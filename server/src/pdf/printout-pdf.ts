import { buffer } from 'node:stream/consumers';
import { setImmediate as giveWay } from 'node:timers/promises';
import type { Printout } from '@fleet/core/exports/printout';
import { smallestCoin, toDecimal } from '@fleet/core/money/cents';
import { createPdf, drawFooters, drawHeading, drawParagraph, hasRoom, MARGIN, printable, styled, textWidth } from './page';
import { type CellText, drawTable } from './table';

const LABEL_WIDTH = 96;
const letterPaperCurrencies = ['USD', 'CAD', 'MXN'];

/** The words are English, so the figures are written the English way too. */
function cellText(currency: string): CellText {
  const numbers = new Intl.NumberFormat('en');
  const amounts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    maximumFractionDigits: 2,
    minimumFractionDigits: smallestCoin(currency) === 1 ? 2 : 0,
  });
  return (cell) => {
    if (cell === null || typeof cell === 'string') return printable(cell ?? '');
    if (typeof cell === 'number') return numbers.format(cell);
    return amounts.format(toDecimal(cell.amount) as Intl.StringNumericLiteral).replace('-', '−');
  };
}

export async function printoutPdf({ title, facts, tables, notes }: Printout, currency: string): Promise<Buffer> {
  const pdf = createPdf(title, letterPaperCurrencies.includes(currency) ? 'LETTER' : 'A4');
  styled(pdf, 'title').text(printable(title)).moveDown(0.3);
  for (const [label, value] of facts) {
    if (!hasRoom(pdf, 32)) pdf.addPage();
    const top = pdf.y + 3;
    styled(pdf, 'label').text(label, MARGIN, top, { width: LABEL_WIDTH });
    styled(pdf, 'body').text(printable(value), MARGIN + LABEL_WIDTH, top, { width: textWidth(pdf) - LABEL_WIDTH });
  }
  const textOf = cellText(currency);
  for (const table of tables) await drawTable(pdf, table, textOf);
  if (notes.length > 0) drawHeading(pdf, 'Notes', 32);
  for (const note of notes) {
    drawParagraph(pdf, 'body', note);
    await giveWay();
  }
  drawFooters(pdf, title);
  pdf.end();
  return buffer(pdf);
}
