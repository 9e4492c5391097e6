import { type TripTolls, tollsToClaim } from '@fleet/core/tolls/trip-tolls';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useMemo } from 'react';
import { useBooks } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Figure, Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { Text } from '../../ui/text';
import { useTripNames, wordsOfTrip } from '../trips/trip-names';
import { findCarName } from '../vehicles/use-car-name';
import { CarlessTolls } from './carless-tolls';
import { ClaimWaitingMark } from './claim-waiting-mark';
import { useTollAge } from './toll-age';

export function TollsToClaimScreen(): ReactNode {
  const { navigate } = useNavigation();
  const books = useBooks();
  const { vehicles, guests } = books;
  const { claims, total } = useMemo(() => tollsToClaim(books), [books]);
  const { matches, box, noMatch } = useSearch('trips', claims.length);
  const found = claims.filter(({ trip }) =>
    matches(findCarName(vehicles, trip.vehicleId), ...wordsOfTrip(trip, guests)),
  );

  if (claims.length === 0)
    return (
      <Screen title="Tolls to claim">
        <CarlessTolls />
        <EmptyState
          icon={Ticket}
          title="No tolls to claim"
          text="Import your toll statement, and any toll that a guest has not paid back shows here."
        >
          <Button label="Import a toll statement" onPress={() => navigate('Import')} />
        </EmptyState>
      </Screen>
    );
  const header = (
    <>
      <Card gap={8}>
        <Figure variant="hero" label="Not reimbursed yet" value={total} />
        <Text variant="caption">
          Oldest first. A reimbursement can take two months, and shows once you import a newer trip export.
        </Text>
      </Card>
      <CarlessTolls />
      {box}
    </>
  );
  return (
    <Screen title="Tolls to claim" fixed>
      <List
        header={header}
        sections={[{ items: found }]}
        inSight={7}
        keyOf={({ trip }) => trip.id}
        renderItem={(claim) => <ClaimRow {...claim} />}
        empty={noMatch}
      />
    </Screen>
  );
}

function ClaimRow({ trip, tolls, paid, toClaim }: TripTolls): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const ageOf = useTollAge();
  const { guest, car, source } = useTripNames(trip);
  const trailing = (
    <>
      <Money amount={toClaim} />
      {toClaim < paid && <Text variant="caption">of {format.money(paid)}</Text>}
      <ClaimWaitingMark trip={trip} />
    </>
  );
  return (
    <Row
      title={guest}
      subtitle={dotted(car, source, trip.externalRef)}
      trailing={trailing}
      onPress={() => navigate('Trip', { id: trip.id })}
    >
      {tolls.map((toll) => (
        <Text key={toll.id} variant="caption" color="ink">
          {dotted(format.money(toll.amount), format.day(toll.at), ageOf(toll))}
        </Text>
      ))}
    </Row>
  );
}
