import { sortBy } from '@fleet/core/collections';
import type { Share } from '@fleet/core/finances/shares';
import { partInWords } from '@fleet/core/reports/entry';
import { type Day, dayNumber } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import Diff from 'lucide-react-native/icons/diff';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useRecord } from '../../data/hooks';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ExpenseRow } from '../expenses/expense-row';
import { WaitingMark } from '../offline/waiting-mark';
import { useTripNames } from '../trips/trip-names';

interface Props extends PropsWithChildren {
  shares: Share[];
  namesCars?: boolean;
  /** For shares counted by day paid, whose day is not the trip's own. */
  namesPaidDays?: boolean;
  empty?: ReactNode;
}

const nothing = <EmptyState icon={Inbox} title="Nothing here" text="No trip or expense counts toward this figure." />;

/** Each record with the part of it that a period holds. The children head the list. */
export function ShareList({ shares, namesCars = true, namesPaidDays, empty = nothing, children }: Props): ReactNode {
  const sections = useMemo(() => {
    const inOrder = sortBy(
      shares.filter(({ spread, amount }) => spread.amount !== 0 || amount !== 0),
      ({ spread }) => dayNumber(spread.firstDay),
    );
    return [
      { title: 'Income', items: inOrder.filter(({ kind }) => kind !== 'expenses') },
      { title: 'Expenses', items: inOrder.filter(({ kind }) => kind === 'expenses') },
    ];
  }, [shares]);
  return (
    <List
      header={children}
      sections={sections}
      // A trip paid in parts has a row for each day.
      inSight={9}
      keyOf={({ record, spread }) => record.id + spread.firstDay}
      renderItem={(share) => (
        <ShareRow share={share} namesCar={namesCars} paidOn={namesPaidDays ? share.spread.firstDay : undefined} />
      )}
      empty={empty}
    />
  );
}

function ShareRow({ share, namesCar, paidOn }: { share: Share; namesCar: boolean; paidOn?: Day }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { kind, record, amount } = share;
  const carName = useRecord('vehicles', record.vehicleId)?.name ?? (kind === 'expenses' ? 'Fleet-wide' : 'Unassigned');
  const car = namesCar ? carName : undefined;
  const part = partInWords(share);
  if (kind === 'expenses') return <ExpenseRow expense={record} car={car} amount={amount} part={part} />;

  const counted = kind === 'trips' && paidOn ? `on ${format.day(paidOn)}` : part;
  const trailing = (
    <>
      <Money amount={amount} />
      {counted ? <Text variant="caption">{counted}</Text> : null}
      <WaitingMark id={record.id} />
    </>
  );
  if (kind === 'trips') return <TripShareRow trip={record} car={car} trailing={trailing} />;
  const { id, tripId, imported } = record;
  const open = imported ? tripId && (() => navigate('Trip', { id: tripId })) : () => navigate('AdjustmentForm', { id });
  return (
    <Row
      icon={Diff}
      tone="accent"
      title={record.note || 'Adjustment'}
      subtitle={car}
      trailing={trailing}
      onPress={open || undefined}
    >
      <Text variant="caption">{format.day(record.date)}</Text>
    </Row>
  );
}

function TripShareRow({ trip, car, trailing }: { trip: Trip; car?: string; trailing: ReactNode }): ReactNode {
  const { navigate } = useNavigation();
  const dates = useFormat().period({ from: dayOf(trip.pickupLocal), to: dayOf(trip.returnLocal) });
  return (
    <Row
      icon={KeyRound}
      tone="accent"
      title={useTripNames(trip).guest}
      subtitle={dotted(car, trip.cancelledAt && 'Cancelled')}
      trailing={trailing}
      onPress={() => navigate('Trip', { id: trip.id })}
    >
      <Text variant="caption">{dates}</Text>
    </Row>
  );
}
