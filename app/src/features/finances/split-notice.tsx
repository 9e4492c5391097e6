import { smallestCoin } from '@fleet/core/money/cents';
import { type Spread, sharesByMonth } from '@fleet/core/money/spread';
import { listed } from '@fleet/core/wording';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

const NAMED_MONTHS = 3;

/** Says what each month gets of an amount that crosses a month's end. */
export function SplitNotice({ spread, by }: { spread: Spread; by: 'day' | 'night' }): ReactNode {
  const format = useFormat();
  const shares = sharesByMonth(spread, smallestCoin(useAccount().currency));
  if (!spread.amount || shares.length < 2) return null;
  const parts = shares.map(
    ({ month, amount }) => `${format.money(amount)} in ${format.date(month, { month: 'long' })}`,
  );
  const rest = parts.length > NAMED_MONTHS ? [`the rest over ${parts.length - 2} more months`] : parts.slice(2);
  return (
    <Notice tone="accent" icon={Split}>
      Split by {by}: {listed([...parts.slice(0, 2), ...rest])}
    </Notice>
  );
}
