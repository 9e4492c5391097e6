import { categoryNames } from '@fleet/core/expenses/expense';
import { type Share, sortByFirstDay, sumShares } from '@fleet/core/finances/shares';
import { toDecimal } from '@fleet/core/money/cents';
import type { Books } from '@fleet/core/records/books';
import Inbox from 'lucide-react-native/icons/inbox';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useRecords } from '../../data/hooks';
import { Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { type Matcher, useSearch } from '../../ui/search';
import { wordsOfTrip } from '../trips/trip-names';
import { findCarName } from '../vehicles/use-car-name';
import { noCarName, ShareRow } from './share-row';

interface Props extends PropsWithChildren {
  shares: Share[];
  namesCars?: boolean;
  /** For shares counted by day paid, whose day is not the trip's own. */
  namesPaidDays?: boolean;
  empty?: ReactNode;
}

const nothing = <EmptyState icon={Inbox} title="Nothing here" text="No trip or expense counts toward this figure." />;

function isFound(share: Share, { vehicles, guests }: Pick<Books, 'vehicles' | 'guests'>, matches: Matcher): boolean {
  const { kind, record, amount } = share;
  const car = findCarName(vehicles, record.vehicleId) ?? noCarName(share);
  const category = kind === 'expenses' ? categoryNames[record.category] : undefined;
  return matches(car, category, toDecimal(amount), ...(kind === 'trips' ? wordsOfTrip(record, guests) : [record.note]));
}

/** Each record with the part of it that a period holds. The children head the list, unless it is being searched. */
export function ShareList({ shares, namesCars = true, namesPaidDays, empty = nothing, children }: Props): ReactNode {
  const format = useFormat();
  const vehicles = useRecords('vehicles');
  const guests = useRecords('guests');
  const inOrder = useMemo(
    () => sortByFirstDay(shares.filter(({ spread, amount }) => amount !== 0 || spread.amount !== 0)),
    [shares],
  );
  const { query, matches, box, noMatch } = useSearch('records', inOrder.length);
  const sections = useMemo(() => {
    const found = query ? inOrder.filter((share) => isFound(share, { vehicles, guests }, matches)) : inOrder;
    return [
      { title: 'Income', items: found.filter(({ kind }) => kind !== 'expenses') },
      { title: 'Expenses', items: found.filter(({ kind }) => kind === 'expenses') },
    ].map(({ title, items }) => ({
      title: format.titleWithCount(title, items.length),
      action: query !== '' && <Money amount={sumShares(items)} />,
      items,
    }));
  }, [inOrder, query, matches, vehicles, guests, format]);
  return (
    <>
      {box}
      <List
        header={!query && children}
        sections={sections}
        inSight={9}
        // A trip paid in parts has a row for each day.
        keyOf={({ record, spread }) => record.id + spread.firstDay}
        renderItem={(share) => (
          <ShareRow share={share} namesCar={namesCars} paidOn={namesPaidDays ? share.spread.firstDay : undefined} />
        )}
        empty={noMatch ?? empty}
      />
    </>
  );
}
