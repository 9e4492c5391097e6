import type { Totals } from '@fleet/core/finances/totals';
import type { PropsWithChildren, ReactNode } from 'react';
import { Figure } from '../../ui/figures';
import { Card, Inline } from '../../ui/layout';

interface Props extends PropsWithChildren {
  label: string;
  totals: Totals;
  onPress?(only?: 'income' | 'expenses'): void;
}

/** The children go under the figures. */
export function TotalsCard({ label, totals, onPress, children }: Props): ReactNode {
  return (
    <Card gap={6}>
      <Figure variant="hero" label={label} value={totals.net} onPress={onPress} />
      <Inline gap={32} wrap>
        <Figure label="Income" dot="accent" value={totals.income} onPress={onPress && (() => onPress('income'))} />
        <Figure label="Expenses" dot="faint" value={totals.expenses} onPress={onPress && (() => onPress('expenses'))} />
      </Inline>
      {children}
    </Card>
  );
}
