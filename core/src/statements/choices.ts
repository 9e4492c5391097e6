import { groupBy, sumOf } from '../collections';
import type { RowChoice, RowChoices, Standing, StatementReport, StatementRow } from './report';

const adding: Standing[] = ['new', 'match', 'left_out', 'toll_payment'];
const changing: Standing[] = ['counted_top_up', 'changed', 'refund'];

export const canBeAdded = ({ standing }: StatementRow): boolean => adding.includes(standing);
export const canBeTicked = (row: StatementRow): boolean => canBeAdded(row) || changing.includes(row.standing);

/** No choice makes an expense of a deposit or a repayment, or adds a row twice. */
export function withChoices<Row extends StatementRow>(rows: readonly Row[], choices: RowChoices = {}): Row[] {
  return rows.map((row) => (choices[row.row] && canBeTicked(row) ? { ...row, ...choices[row.row] } : row));
}

/**
 * Applies `choices` to `rows`. A refund whose `refundOf` row is unticked becomes an unticked `money_in` row,
 * or is omitted if it has `isFromEarlierFile`.
 */
export function asImported<Row extends StatementRow>(rows: readonly Row[], choices?: RowChoices): Row[] {
  const chosen = withChoices(rows, choices);
  const leftOut = new Set(chosen.filter(({ ticked }) => !ticked).map(({ row }) => row));
  return chosen.flatMap((row) => {
    if (!row.refundOf || !leftOut.has(row.refundOf)) return row;
    return row.isFromEarlierFile ? [] : { ...row, standing: 'money_in', ticked: false };
  });
}

export function choosingFor(
  rows: readonly StatementRow[],
  choice: Partial<RowChoice>,
  earlier: RowChoices,
): RowChoices {
  return { ...earlier, ...Object.fromEntries(rows.map(({ row }) => [row, { ...earlier[row], ...choice }])) };
}

export type Tally = Pick<
  StatementReport,
  'created' | 'updated' | 'unchanged' | 'leftOut' | 'removed' | 'total' | 'refunded'
>;

export function tallyOf(rows: readonly StatementRow[]): Tally {
  const ticked = rows.filter((row) => row.ticked);
  const added = ticked.filter(canBeAdded);
  return {
    created: added.length,
    updated: ticked.filter(({ standing }) => standing === 'changed').length,
    unchanged: rows.filter(({ standing }) => standing === 'imported').length,
    leftOut: rows.filter((row) => !row.ticked && row.standing !== 'imported').length,
    removed: ticked.filter(({ standing }) => standing === 'counted_top_up').length,
    total: sumOf(added, ({ amount }) => amount),
    refunded: sumOf(ticked, ({ standing, amount }) => (standing === 'refund' ? amount : 0)),
  };
}

/**
 * What to propose next time for each merchant that the host made a choice about. One private purchase does not
 * make a merchant private, and one that serves several cars is given none.
 */
export function merchantChoices(rows: readonly StatementRow[], choices: RowChoices = {}): Map<string, RowChoice> {
  const telling = rows.filter((row) => row.merchant && (row.standing === 'new' || (row.ticked && canBeAdded(row))));
  const byMerchant = new Map<string, RowChoice>();
  for (const [merchant, own] of groupBy(telling, (row) => row.merchant)) {
    const chosen = own.filter(({ row }) => choices[row]);
    const ticked = own.filter((row) => row.ticked);
    const model = chosen.find((row) => row.ticked) ?? ticked[0] ?? chosen[0];
    if (!model || chosen.length === 0) continue;
    const vehicleId = ticked.every((row) => row.vehicleId === model.vehicleId) ? model.vehicleId : null;
    byMerchant.set(merchant, { ticked: model.ticked, category: model.category, vehicleId });
  }
  return byMerchant;
}
