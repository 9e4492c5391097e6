import { hasTuroTrips, TURO_GROSS } from '@fleet/core/reports/caveats';
import { profitName, type TaxSummary } from '@fleet/core/reports/tax-summary';
import type { ReactNode } from 'react';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useOpenTotal } from './use-open-total';

export function TaxProfitCard({ summary }: { summary: TaxSummary }): ReactNode {
  const { money } = useFormat();
  const open = useOpenTotal(summary);
  const { receipts, deducted, profit, undecided, total } = summary;
  const notes = [
    undecided !== 0 &&
      `Not deducted: ${money(undecided)} of loan payments and other expenses, listed below for an accountant. With them, the net is ${money(total.net)}.`,
    hasTuroTrips(summary) && TURO_GROSS,
  ].filter(Boolean);
  return (
    <Card gap={6}>
      <Figure variant="hero" label={profitName(summary)} value={profit} />
      <Inline gap={32} wrap>
        <Figure label="Receipts" dot="accent" value={receipts} onPress={() => open({ line: 'receipts' })} />
        <Figure label="Deductions" dot="faint" value={deducted} onPress={() => open({ line: 'deductions' })} />
      </Inline>
      {notes.length > 0 && <Text variant="caption">{notes.join('\n\n')}</Text>}
    </Card>
  );
}
