import { UnreadableRow } from './cells';
import type { Row } from './table';

export function checkShape({ cells, brokenQuotes }: Row, width: number, minWidth = width): void {
  if (brokenQuotes)
    throw new UnreadableRow('A quotation mark is out of place or never closed, so the file may be cut off.');
  if (cells.length < minWidth)
    throw new UnreadableRow(`It has ${cells.length} of ${width} columns, so the file may be cut off.`);
  if (cells.slice(width).some((cell) => cell.trim()))
    throw new UnreadableRow(`It has more than the header’s ${width} columns.`);
}

/** Undoes a spreadsheet's number formatting: `90,010,114` and `90010114.0` are `90010114`. */
export function plainId(cell: string): string {
  if (/^\d+$/.test(cell)) return cell;
  const bare = cell.replace(/^['#]|^="|"$/g, '');
  return /^[\d\s.,']+$/.test(bare) ? bare.replace(/[.,]00?$/, '').replace(/\D/g, '') : bare;
}

/** A blank must not erase what an earlier event said. */
export function withoutBlanks<Facts extends object>(facts: Facts): Facts {
  const stated = {} as Facts;
  for (const name in facts) if (facts[name] !== undefined) stated[name] = facts[name];
  return stated;
}
