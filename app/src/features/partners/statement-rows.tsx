import { type StatementLine, type StatementSection, sumLines } from '@fleet/core/partners/statement';
import { termsIn } from '@fleet/core/partners/statement-summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/hooks';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

const sources = {
  trip: ['trips', 'Trip'],
  adjustment: ['adjustments', 'AdjustmentForm'],
  cost: ['expenses', 'ExpenseForm'],
  payment: ['partnerPayments', 'PartnerPaymentForm'],
} as const;

export function LineRow({
  line: { recordId: id, kind, label, from, to, part, amount, before },
}: {
  line: StatementLine;
}): ReactNode {
  const { navigate } = useNavigation();
  const [recordKind, screen] = sources[kind];
  const record = useRecord(recordKind, id);
  const canOpen = record && !('imported' in record && record.imported);
  const format = useFormat();
  return (
    <Row
      title={label}
      subtitle={dotted(format.period({ from, to }), part)}
      trailing={<Money amount={amount} color="ink" />}
      onPress={canOpen ? () => navigate(screen, { id }) : undefined}
    >
      {before !== 0 && (
        <Text variant="caption">{`Was ${format.money(before)}, now ${format.money(before + amount)}`}</Text>
      )}
    </Row>
  );
}

export function ShareRow({ section }: { section: StatementSection }): ReactNode {
  const { share, lines, termsBefore } = section;
  const base = useFormat().money(sumLines(lines));
  return (
    <Row
      title="Their share"
      subtitle={termsBefore ? termsIn(section) : `${termsIn(section)} (${base})`}
      trailing={<Money amount={share} color={share < 0 ? 'danger' : 'accent'} />}
    />
  );
}
