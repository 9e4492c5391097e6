import type { Dealings } from '@fleet/core/partners/dealings';
import { nextMonthOf, owedNow } from '@fleet/core/partners/draft-statement';
import { CARRIED_FORWARD } from '@fleet/core/partners/statement-summary';
import { monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Leads with what the host owes or, if that is nothing, with the statement that waits to be issued. */
export function BalanceCard({ dealings }: { dealings: Dealings }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const partnerId = dealings.partner.id;
  const owed = owedNow(dealings);
  const month = nextMonthOf(dealings);
  const last = dealings.statements.at(-1);
  const source = last
    ? `The statement for ${format.month(last.month)}, less what you have paid since.`
    : 'Nothing is due until you issue a statement.';
  const pay = (): void =>
    navigate('PartnerPaymentForm', { defaults: { partnerId, amount: owed > 0 ? owed : undefined } });
  return (
    <Card gap={8}>
      {owed === 0 && month && month < thisMonth ? (
        <>
          <Figure label="Statement to issue" value={format.month(month)} variant="figure" />
          <Button
            small
            label="Review statement"
            onPress={() => navigate('NextPartnerStatement', { partnerId, month })}
          />
        </>
      ) : (
        <>
          <Figure label={owed < 0 ? 'Carried forward' : 'You owe'} value={owed} variant="hero" />
          <Text variant="caption">{owed < 0 ? CARRIED_FORWARD : source}</Text>
        </>
      )}
      <Button small kind="secondary" label="Record a payment" onPress={pay} />
    </Card>
  );
}
