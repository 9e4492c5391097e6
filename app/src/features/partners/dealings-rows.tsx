import { sortBy } from '@fleet/core/collections';
import type { Dealings } from '@fleet/core/partners/dealings';
import { nextMonthOf } from '@fleet/core/partners/draft-statement';
import { canHoldShares } from '@fleet/core/partners/partner';
import { termsOf } from '@fleet/core/partners/share';
import { monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { TextButton } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useShortened } from '../../ui/use-shortened';
import { WaitingMark } from '../offline/waiting-mark';

export function StatementRows({ dealings }: { dealings: Dealings }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const { shown, more } = useShortened([...dealings.statements].reverse(), 3, 'statement');
  const next = nextMonthOf(dealings);
  if (!next) return null;
  return (
    <>
      <SectionTitle title="Statements" />
      <Rows>
        <Row
          chevron
          title={format.month(next)}
          trailing={
            next < thisMonth ? <Badge label="Ready to issue" tone="warning" /> : <Badge label="So far" tone="muted" />
          }
          onPress={() => navigate('NextPartnerStatement', { partnerId: dealings.partner.id, month: next })}
        />
        {shown.map(({ id, month, issuedOn, balance }) => (
          <Row
            key={id}
            chevron
            title={format.month(month)}
            subtitle={`Issued ${format.day(issuedOn)}`}
            trailing={<Amount id={id} amount={balance} />}
            onPress={() => navigate('PartnerStatement', { id })}
          />
        ))}
        {more}
      </Rows>
    </>
  );
}

export function ShareRows({ dealings: { partner, cars } }: { dealings: Dealings }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { shown, more } = useShortened(cars, 5, 'share');
  // A partner usually has the same terms in each of their cars.
  const { percent, basis, categories } = cars.at(-1)?.share ?? {};
  const add = (): void =>
    navigate('PartnerShareForm', { defaults: { partnerId: partner.id, percent, basis, categories } });
  return (
    <>
      <SectionTitle
        title="Shares"
        action={canHoldShares(partner) && <TextButton label="Add a share" onPress={add} />}
      />
      <Rows>
        {shown.map(({ name, share: { id, startDate, endDate, ...terms } }) => (
          <Row
            key={id}
            chevron
            title={name}
            subtitle={dotted(
              termsOf(terms),
              endDate ? format.period({ from: startDate, to: endDate }) : `from ${format.day(startDate)}`,
            )}
            trailing={<WaitingMark id={id} />}
            onPress={() => navigate('PartnerShareForm', { id })}
          />
        ))}
        {more}
      </Rows>
    </>
  );
}

export function PaymentRows({ dealings: { payments } }: { dealings: Dealings }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const latestFirst = sortBy(payments, ({ date }) => date, 'descending');
  const { shown, more } = useShortened(latestFirst, 3, 'payment');
  if (payments.length === 0) return null;
  return (
    <>
      <SectionTitle title="Payments" />
      <Rows>
        {shown.map(({ id, date, note, amount }) => (
          <Row
            key={id}
            chevron
            title={format.day(date)}
            subtitle={note}
            trailing={<Amount id={id} amount={amount} />}
            onPress={() => navigate('PartnerPaymentForm', { id })}
          />
        ))}
        {more}
      </Rows>
    </>
  );
}

function Amount({ id, amount }: { id: string; amount: number }): ReactNode {
  return (
    <>
      <Money amount={amount} />
      <WaitingMark id={id} />
    </>
  );
}
