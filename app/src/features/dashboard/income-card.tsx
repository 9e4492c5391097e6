import { memoized, sumOf } from '@fleet/core/collections';
import { type Bucket, buckets, incomeBuckets } from '@fleet/core/finances/buckets';
import { sumShares } from '@fleet/core/finances/shares';
import type { Books } from '@fleet/core/records/books';
import type { Day } from '@fleet/core/time/days';
import { monthOf, monthPeriod } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useRecords, useToday } from '../../data/hooks';
import { Figure, Meter } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline } from '../../ui/layout';
import type { Color } from '../../ui/theme';

export const bucketLooks: Record<Bucket, { label: string; color: Color; meaning: string }> = {
  earned: { label: 'Earned', color: 'accent', meaning: 'This month’s nights up to today, on trips that are paid.' },
  pending: {
    label: 'Pending',
    color: 'warning',
    meaning: 'This month’s nights up to today, on trips that are not paid yet.',
  },
  booked: { label: 'Booked', color: 'info', meaning: 'This month’s nights after today.' },
};

const sharedBuckets = memoized(
  (trips: Books['trips'], adjustments: Books['adjustments'], today: Day, currency: string) =>
    incomeBuckets({ trips, adjustments }, today, currency),
);

export function useIncomeBuckets(): ReturnType<typeof incomeBuckets> {
  return sharedBuckets(useRecords('trips'), useRecords('adjustments'), useToday(), useAccount().currency);
}

export function IncomeCard(): ReactNode {
  const { navigate } = useNavigation();
  const month = monthOf(useToday());
  const shares = useIncomeBuckets();
  const parts = buckets.map((bucket) => ({ bucket, ...bucketLooks[bucket], value: sumShares(shares[bucket]) }));
  return (
    <Card gap={10}>
      <Figure
        variant="hero"
        label={`${useFormat().date(month, { month: 'long' })} income`}
        value={sumOf(parts, ({ value }) => value)}
        onPress={() => navigate('Shares', { period: monthPeriod(month), only: 'income' })}
      />
      <Meter parts={parts} height={8} />
      <Inline spread wrap>
        {parts.map(({ bucket, label, color, value }) => (
          <Figure key={bucket} label={label} dot={color} value={value} onPress={() => navigate('Income', { bucket })} />
        ))}
      </Inline>
    </Card>
  );
}
