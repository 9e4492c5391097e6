import type { Cents } from '@fleet/core/money/cents';
import type { ReactNode } from 'react';
import { Money } from '../../ui/figures';
import { Row } from '../../ui/row';
import type { Matcher } from '../../ui/search';

/** The rows for what counts in the fleet's total but belongs to no car. */
export function carlessRows(
  { unassigned, fleetWide }: { unassigned: Cents; fleetWide: Cents },
  matches: Matcher,
  open: (only: 'income' | 'expenses') => void,
): ReactNode[] {
  const parts = [
    { title: 'Unassigned', subtitle: 'Income with no car', only: 'income', amount: unassigned },
    { title: 'Fleet-wide', subtitle: 'Expenses with no car', only: 'expenses', amount: -fleetWide },
  ] as const;
  return parts
    .filter(({ title, amount }) => amount !== 0 && matches(title))
    .map(({ only, amount, ...words }) => (
      <Row
        key={only}
        {...words}
        trailing={<Money amount={amount} color={only === 'expenses' ? 'ink' : undefined} />}
        onPress={() => open(only)}
      />
    ));
}
