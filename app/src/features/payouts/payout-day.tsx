import { payoutDayAfter } from '@fleet/core/reports/turo-balance';
import type { Day } from '@fleet/core/time/days';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { endSentence, useFormat } from '../../ui/format';
import { Text } from '../../ui/text';

/** Tells the day on which Turo paid for a trip from the day on which that went to the bank. */
export function PayoutDay({ creditedOn }: { creditedOn: Day }): ReactNode {
  const format = useFormat();
  const sentOn = payoutDayAfter(useRecords('payouts'), creditedOn);
  return (
    <Text variant="caption">
      Turo credited it on {format.day(creditedOn)}, which counts as the day paid.{' '}
      {sentOn
        ? endSentence(`It went to your bank with the payout of ${format.day(sentOn)}`)
        : 'It goes to your bank with the next payout.'}
    </Text>
  );
}
