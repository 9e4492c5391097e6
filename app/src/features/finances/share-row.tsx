import { adjustmentName } from '@fleet/core/adjustments/adjustment';
import type { Share } from '@fleet/core/finances/shares';
import { partInWords } from '@fleet/core/reports/entry';
import type { Day } from '@fleet/core/time/days';
import { dayOf } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import Diff from 'lucide-react-native/icons/diff';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ExpenseRow } from '../expenses/expense-row';
import { WaitingMark } from '../offline/waiting-mark';
import { useTripNames } from '../trips/trip-names';
import { useCarName } from '../vehicles/use-car-name';

export const noCarName = ({ kind }: Share): string => (kind === 'expenses' ? 'Fleet-wide' : 'Unassigned');

export function ShareRow({ share, namesCar, paidOn }: { share: Share; namesCar: boolean; paidOn?: Day }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { kind, record, amount } = share;
  const carName = useCarName(record.vehicleId) ?? noCarName(share);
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
      title={record.note || adjustmentName(record)}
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
