import { setImmediate as giveWay } from 'node:timers/promises';
import type { Cell, Table } from '@fleet/core/exports/printout';
import { type CellText, layOutColumns } from './columns';
import {
  colors,
  drawHeading,
  drawParagraph,
  hasRoom,
  MARGIN,
  ONE_LINE,
  type Pdf,
  styled,
  TABULAR,
  type TextStyle,
} from './page';
import { wrap } from './wrap';

const PADDING = 4;
/** A table this short moves whole to the next page rather than break. */
const UNBROKEN_ROWS = 12;

/** Repeats the column titles on every page, and never breaks a row. */
export async function drawTable(pdf: Pdf, table: Table, textOf: CellText): Promise<void> {
  const rows = table.total ? [...table.rows, table.total] : table.rows;
  const { columns, scale } = layOutColumns(pdf, table.columns, rows, textOf);
  const lineHeight = styled(pdf, 'body', scale).currentLineHeight(true);

  async function drawRow(row: Cell[], style: TextStyle, rule: string): Promise<void> {
    styled(pdf, style, scale);
    const cells = columns.map((column, at) => {
      const text = textOf(row[at] ?? null);
      return typeof row[at] === 'string'
        ? { ...column, lines: wrap(pdf, text, column.width), options: ONE_LINE }
        : { ...column, lines: [text], options: { ...ONE_LINE, ...TABULAR } };
    });
    const height = Math.max(...cells.map(({ lines }) => lines.length)) * lineHeight + 2 * PADDING;
    if (!hasRoom(pdf, height)) {
      pdf.addPage();
      if (row !== table.columns) await drawRow(table.columns, 'caption', colors.ink);
      styled(pdf, style, scale);
    }

    const top = pdf.y;
    for (const { x, width, isText, lines, options } of cells) {
      lines.forEach((line, at) => {
        const left = isText ? x : x + width - pdf.widthOfString(line, options);
        pdf.text(line, left, top + PADDING + at * lineHeight, options);
      });
    }
    pdf.y = top + height;
    const right = pdf.page.width - MARGIN;
    pdf.moveTo(MARGIN, pdf.y).lineTo(right, pdf.y).lineWidth(0.5).stroke(rule);
    await giveWay();
  }

  const openingRows = 1 + (rows.length <= UNBROKEN_ROWS ? rows.length : 3);
  await drawHeading(pdf, table.title, openingRows * (lineHeight + 2 * PADDING));
  await drawRow(table.columns, 'caption', colors.ink);
  for (const row of table.rows)
    await drawRow(row, 'body', table.total && row === table.rows.at(-1) ? colors.ink : colors.line);
  if (table.total) await drawRow(table.total, 'strong', colors.line);
  pdf.y += PADDING;
  if (table.note) await drawParagraph(pdf, 'caption', table.note);
}
