import { setImmediate as giveWay } from 'node:timers/promises';
import { sumOf } from '@fleet/core/collections';
import type { Cell, Table } from '@fleet/core/exports/printout';
import {
  colors,
  drawHeading,
  drawParagraph,
  hasRoom,
  MARGIN,
  type Pdf,
  styled,
  type TextStyle,
  textWidth,
} from './page';

export type CellText = (cell: Cell) => string;

interface Layout {
  columns: { x: number; width: number; align: 'left' | 'right' }[];
  /** Below 1 when the type must shrink for every figure to stay on one line. */
  scale: number;
}

const GAP = 14;
const PADDING = 4;
const LEAST_FIGURE_WIDTH = 56;
const LEAST_TEXT_WIDTH = 64;
/** A table this short moves whole to the next page rather than break. */
const UNBROKEN_ROWS = 12;
const figureOptions: PDFKit.Mixins.TextOptions = { features: ['tnum'], lineBreak: false };

/** Figures take the width that they need, and text wraps in what is left. */
function layOut(pdf: Pdf, titles: string[], rows: Cell[][], textOf: CellText): Layout {
  styled(pdf, 'strong');
  const widthOfLongest = (texts: string[]): number =>
    pdf.widthOfString(
      texts.reduce((longest, text) => (text.length > longest.length ? text : longest), ''),
      figureOptions,
    ) + 4;
  const needs = titles.map((title, at) => {
    const cells = rows.map((row) => row[at] ?? null);
    const isText = cells.every((cell) => cell === null || typeof cell === 'string');
    const full = Math.max(widthOfLongest(cells.map(textOf)), widthOfLongest(title.split(' ')));
    const least = isText ? Math.min(full, LEAST_TEXT_WIDTH) : Math.max(full, LEAST_FIGURE_WIDTH);
    return { isText, least, growth: isText ? Math.min(full, textWidth(pdf)) : 0 };
  });
  const leastWidth = sumOf(needs, ({ least }) => least + GAP) - GAP;
  const scale = Math.min(1, textWidth(pdf) / leastWidth);
  const spare = Math.max(0, textWidth(pdf) - leastWidth) / (sumOf(needs, ({ growth }) => growth) || 1);

  let x = MARGIN;
  const columns = needs.map(({ isText, least, growth }) => {
    const column = { x, width: least * scale + growth * spare, align: isText ? 'left' : 'right' } as const;
    x += column.width + GAP * scale;
    return column;
  });
  return { columns, scale };
}

/** Repeats the column titles on every page, and never breaks a row. */
export async function drawTable(pdf: Pdf, table: Table, textOf: CellText): Promise<void> {
  const rows = table.total ? [...table.rows, table.total] : table.rows;
  const { columns, scale } = layOut(pdf, table.columns, rows, textOf);
  const lineHeight = styled(pdf, 'body', scale).currentLineHeight(true);

  function heightOf(row: Cell[], style: TextStyle): number {
    styled(pdf, style, scale);
    const heights = row.map((cell, at) => (typeof cell === 'string' ? pdf.heightOfString(cell, columns[at]) : 0));
    return Math.min(Math.max(lineHeight, ...heights), pdf.page.height / 2) + 2 * PADDING;
  }

  function drawRow(row: Cell[], style: TextStyle, rule: string): void {
    const height = heightOf(row, style);
    if (!hasRoom(pdf, height)) {
      pdf.addPage();
      drawRow(table.columns, 'caption', colors.ink);
    }
    const top = pdf.y;
    styled(pdf, style, scale);
    columns.forEach(({ x, ...options }, at) => {
      const text = textOf(row[at] ?? null);
      const y = top + PADDING;
      if (typeof row[at] === 'string') pdf.text(text, x, y, { ...options, height: height - PADDING, ellipsis: true });
      else pdf.text(text, x + options.width - pdf.widthOfString(text, figureOptions), y, figureOptions);
    });
    pdf.y = top + height;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + textWidth(pdf), pdf.y)
      .lineWidth(0.5)
      .stroke(rule);
  }

  const opening = [table.columns, ...(rows.length <= UNBROKEN_ROWS ? rows : rows.slice(0, 3))];
  drawHeading(
    pdf,
    table.title,
    sumOf(opening, (row) => heightOf(row, 'body')),
  );
  drawRow(table.columns, 'caption', colors.ink);
  for (const row of table.rows) {
    drawRow(row, 'body', table.total && row === table.rows.at(-1) ? colors.ink : colors.line);
    // Setting type is slow, so other requests get a turn between rows.
    await giveWay();
  }
  if (table.total) drawRow(table.total, 'strong', colors.line);
  if (table.note) drawParagraph(pdf, 'caption', table.note);
  await giveWay();
}
