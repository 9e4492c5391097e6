import { sortBy } from '@fleet/core/collections';
import type { Share } from '@fleet/core/finances/shares';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Diff from 'lucide-react-native/icons/diff';
import Inbox from 'lucide-react-native/icons/inbox';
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

/** Each record with the part of it that a period holds. The children head the list. */
export function ShareList({
  shares,
  namesCars = true,
  children,
}: PropsWithChildren<{ shares: Share[]; namesCars?: boolean }>): ReactNode {
  const sections = useMemo(() => {
    const inOrder = sortBy(
      shares.filter(({ spread }) => spread.amount !== 0),
      ({ spread }) => spread.firstDay,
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
      keyOf={({ record }) => record.id}
      renderItem={(share) => <ShareRow share={share} namesCar={namesCars} />}
      empty={<EmptyState icon={Inbox} title="Nothing here" text="No trip or expense counts toward this figure." />}
    />
  );
}

function ShareRow({ share, namesCar }: { share: Share; namesCar: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { kind, record, amount, days, spread } = share;
  const carName = useRecord('vehicles', record.vehicleId)?.name ?? (kind === 'expenses' ? 'Fleet-wide' : 'Unassigned');
  const car = namesCar ? carName : undefined;
  const part =
    days < spread.days ? `${days} of ${format.count(spread.days, kind === 'trips' ? 'night' : 'day')}` : undefined;
  if (kind === 'expenses') return <ExpenseRow expense={record} car={car} amount={amount} part={part} />;

  const trailing = (
    <>
      <Money amount={amount} />
      {part ? <Text variant="caption">{part}</Text> : null}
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
      subtitle={dotted(car, format.day(record.date))}
      trailing={trailing}
      onPress={open || undefined}
    />
  );
}

function TripShareRow({
  trip,
  car,
  trailing,
}: {
  trip: Trip;
  car: string | undefined;
  trailing: ReactNode;
}): ReactNode {
  const { navigate } = useNavigation();
  const dates = useFormat().period({ from: dayOf(trip.pickupLocal), to: dayOf(trip.returnLocal) });
  return (
    <Row
      icon={CalendarDays}
      tone="accent"
      title={useTripNames(trip).guest}
      subtitle={dotted(car, dates, trip.cancelledAt && 'Cancelled')}
      trailing={trailing}
      onPress={() => navigate('Trip', { id: trip.id })}
    />
  );
}
