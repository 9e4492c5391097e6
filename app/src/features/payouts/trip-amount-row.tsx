import type { Cents } from '@fleet/core/money/cents';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { useTripNames } from '../trips/trip-names';

/** A trip beside what was paid for it, or what is still owed. */
export function TripAmountRow({ trip, amount }: { trip: Trip; amount: Cents }): ReactNode {
  const { navigate } = useNavigation();
  const { car, guest, source } = useTripNames(trip);
  const ended = `Ended ${useFormat().day(trip.returnLocal)}`;
  return (
    <Row
      title={guest}
      subtitle={dotted(car, source)}
      trailing={<Money amount={amount} />}
      onPress={() => navigate('Trip', { id: trip.id })}
    >
      <Text variant="caption">{trip.cancelledAt ? 'Cancelled' : ended}</Text>
      <WaitingMarkLine id={trip.id} />
    </Row>
  );
}
