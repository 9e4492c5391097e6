import { tollsOfTrip } from '@fleet/core/tolls/trip-tolls';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { Figure, Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Inline, Rows, SectionTitle } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useShortened } from '../../ui/use-shortened';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { useTollAge } from './toll-age';

/** The tolls that the host paid during a trip, beside what came back. Nothing if there are neither. */
export function TripTolls({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const ageOf = useTollAge();
  const books = { expenses: useRecords('expenses'), adjustments: useRecords('adjustments') };
  const { tolls, paid, reimbursed, toClaim } = tollsOfTrip(trip, books);
  const { shown, more } = useShortened(tolls, 5, 'toll');
  if (paid === 0 && reimbursed === 0) return null;

  const defaults = { tripId: trip.id, vehicleId: trip.vehicleId, amount: toClaim, repaysTolls: true };
  // A platform's reimbursement arrives with its next export, so typing it in would count it twice.
  const action = trip.source === 'private' && toClaim > 0 && (
    <TextButton label="Record repayment" onPress={() => navigate('AdjustmentForm', { defaults })} />
  );
  return (
    <>
      <SectionTitle title="Tolls" action={action} />
      <Card>
        <Inline spread wrap>
          <Figure label="Tolls paid" value={paid} />
          <Figure label="Reimbursed" value={reimbursed} />
          <Figure label="To claim" value={toClaim} dot={toClaim > 0 ? 'warning' : undefined} />
        </Inline>
      </Card>
      <Rows>
        {shown.map((toll) => (
          <Row
            key={toll.id}
            title={toll.place || 'Toll'}
            subtitle={dotted(format.dayAndTime(toll.at), ageOf(toll))}
            trailing={<Money amount={toll.amount} />}
            onPress={() => navigate('ExpenseForm', { id: toll.id })}
          >
            <WaitingMarkLine id={toll.id} />
          </Row>
        ))}
        {more}
      </Rows>
    </>
  );
}
