import { groupBy } from '@fleet/core/collections';
import type { Category } from '@fleet/core/expenses/expense';
import type { Problem } from '@fleet/core/imports/upload';
import { guessCategory } from '@fleet/core/statements/descriptions';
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

/** Returns the category that a line's category cell names or, failing that, its description. */
export function parseCategory({ category, description }: Line): Category | undefined {
  if (!category) return guessCategory(description);
  const key = columnKey(category);
  return (
    guessCategory(category) ?? GERMAN_CATEGORIES.find(([, name]) => name.test(key))?.[0] ?? guessCategory(description)
  );
}

/** Returns one remark for each distinct category cell that leaves a line in Other, at its first row. */
export function listUnknownCategories(lines: Line[]): Problem[] {
  const unknownLines = lines.filter((line) => line.category && line.amount > 0 && !parseCategory(line));
  return [...groupBy(unknownLines, ({ category }) => category)].flatMap(([category, [firstLine]]) => {
    const message = `Category ${quoted(category)} is not understood, so it counts as Other. Tap a row to choose its category.`;
    return firstLine ? { row: firstLine.row, message, unreadable: false } : [];
  });
}
