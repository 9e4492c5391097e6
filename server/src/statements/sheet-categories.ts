import type { Category } from '@fleet/core/expenses/expense';
import type { Problem } from '@fleet/core/imports/upload';
import { guessCategory } from '@fleet/core/statements/descriptions';
import type { StatementKind } from '@fleet/core/statements/layout';
import { inTurns } from '../in-turns';
import { quoted } from '../uploads/cells';
import { columnKey } from '../uploads/table';
import type { Line } from './read-line';

/** Matched against a whole category cell's `columnKey`, and never against a description. */
const GERMAN_CATEGORIES: [Category, RegExp][] = [
  ['fuel', /^(tanken|kraftstoff|treibstoff|benzin|sprit)$/],
  ['cleaning', /^(reinigung|(auto|wagen)?wäsche)$/],
  ['insurance', /^(kfz)?versicherung(en)?$/],
  ['loan', /^(kredit|darlehen|finanzierung)$/],
  ['repair', /^reparatur(en)?$/],
  ['maintenance', /^(wartung|inspektion|reifen|ölwechsel)$/],
  ['registration', /^(zulassung|tüv|kfzsteuer)$/],
  ['tolls', /^(maut|vignette)$/],
  ['fees', /^(gebühr(en)?|parken)$/],
  ['other', /^sonstiges$/],
];

export function parseGermanCategory(cell: string): Category | undefined {
  const key = columnKey(cell);
  return GERMAN_CATEGORIES.find(([, name]) => name.test(key))?.[0];
}

/**
 * Returns the category that a line's category cell names or, failing that, its description.
 * German cells count only in a sheet: a bank's “Versicherung” or “Sonstiges” covers private spending too.
 */
export function parseCategory({ category, description }: Line, kind: StatementKind): Category | undefined {
  if (!category) return guessCategory(description);
  const germanCategory = kind === 'expense_sheet' ? parseGermanCategory(category) : undefined;
  return guessCategory(category) ?? germanCategory ?? guessCategory(description);
}

/** Returns one remark for each distinct category cell that leaves a line in Other, at its first row. */
export async function listUnknownCategories(lines: Line[]): Promise<Problem[]> {
  const remarks = new Map<string, Problem>();
  await inTurns(lines, (line) => {
    const { row, category, amount } = line;
    if (!category || amount <= 0 || remarks.has(category) || parseCategory(line, 'expense_sheet')) return;
    const message = `Category ${quoted(category)} is not understood, so it counts as Other. Tap a row to choose its category.`;
    remarks.set(category, { row, message, unreadable: false });
  });
  return [...remarks.values()];
}
