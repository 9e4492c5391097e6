import { sumOf } from '@fleet/core/collections';
import type { Cell } from '@fleet/core/exports/printout';
import { MARGIN, type Pdf, styled, TABULAR, textWidth } from './page';

export type CellText = (cell: Cell) => string;

interface Layout {
  columns: { x: number; width: number; isText: boolean }[];
  /** Below 1 when the type must shrink for every figure to stay on one line. */
  scale: number;
}

const GAP = 14;
const LEAST_FIGURE_WIDTH = 56;
const LEAST_TEXT_WIDTH = 64;

const longestOf = (texts: string[]): string =>
  texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '');

/** Figures take the width that they need, and text wraps in what is left. */
export function layOutColumns(pdf: Pdf, titles: string[], rows: Cell[][], textOf: CellText): Layout {
  const widthOf = (texts: string[]): number => styled(pdf, 'strong').widthOfString(longestOf(texts), TABULAR) + 4;
  const needs = titles.map((title, at) => {
    const cells = rows.map((row) => row[at] ?? null);
    const isText = cells.every((cell) => cell === null || typeof cell === 'string');
    const full = Math.max(widthOf(cells.map(textOf)), widthOf(title.split(' ')));
    const least = isText ? Math.min(full, LEAST_TEXT_WIDTH) : Math.max(full, LEAST_FIGURE_WIDTH);
    return { isText, least, growth: isText ? Math.min(full, textWidth(pdf)) : 0 };
  });
  const leastWidth = sumOf(needs, ({ least }) => least + GAP) - GAP;
  const scale = Math.min(1, textWidth(pdf) / leastWidth);
  const spare = Math.max(0, textWidth(pdf) - leastWidth) / (sumOf(needs, ({ growth }) => growth) || 1);

  let x = MARGIN;
  const columns = needs.map(({ isText, least, growth }) => {
    const column = { x, width: least * scale + growth * spare, isText };
    x += column.width + GAP * scale;
    return column;
  });
  return { columns, scale };
}
