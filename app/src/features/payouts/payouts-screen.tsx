import { sumOf } from '@fleet/core/collections';
import type { Payout } from '@fleet/core/payouts/payout';
import type { Settlement } from '@fleet/core/payouts/settlements';
import { longUnpaidTrips, stillOwed } from '@fleet/core/payouts/unpaid';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useMemo } from 'react';
import { useRecords, useToday } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/buttons';
import { Figure, Money } from '../../ui/figures';
import { dotted, endSentence, useFormat } from '../../ui/format';
import { Card, Rows } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useShortened } from '../../ui/use-shortened';
import { TripAmountRow } from './trip-amount-row';
import { useSettlements } from './use-settlements';

export function PayoutsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const items = useSettlements();
  const empty = (
    <EmptyState
      icon={Landmark}
      title="No payouts yet"
      text="Forward Turo’s mail or import its ledger, and each payout shows here with the trips it paid for."
    >
      <Button label="Connect your bookings" onPress={() => navigate('ConnectBookings')} />
      <Button kind="secondary" label="Import the ledger" onPress={() => navigate('Import')} />
    </EmptyState>
  );
  return (
    <Screen fixed title="Payouts">
      <List
        sections={useMemo(() => [{ title: 'Paid out', items }], [items])}
        inSight={9}
        keyOf={({ payout }) => payout.id}
        renderItem={(settlement) => <PayoutRow {...settlement} />}
        header={<Lead latest={items[0]?.payout} />}
        empty={empty}
      />
    </Screen>
  );
}

/** The trips that have waited too long for their money or, with none, the latest payout. */
function Lead({ latest }: { latest: Payout | undefined }): ReactNode {
  const format = useFormat();
  const trips = useRecords('trips');
  const today = useToday();
  const unpaid = useMemo(() => longUnpaidTrips(trips.values(), today), [trips, today]);
  const { shown, more } = useShortened(unpaid, 3, 'trip');
  if (unpaid.length === 0) {
    return (
      latest && (
        <Card gap={4}>
          <Figure variant="hero" label="Latest payout" value={latest.amount} />
          <Text variant="caption">
            Sent on {endSentence(format.day(latest.date))} No trip has waited over a week for its money.
          </Text>
        </Card>
      )
    );
  }
  return (
    <>
      <Card gap={4}>
        <Figure variant="hero" label="Unpaid after a week" value={sumOf(unpaid, stillOwed)} />
        <Text variant="caption">For {format.count(unpaid.length, 'trip')} that ended over a week ago.</Text>
      </Card>
      <Rows>
        {shown.map((trip) => (
          <TripAmountRow key={trip.id} trip={trip} amount={stillOwed(trip)} />
        ))}
        {more}
      </Rows>
    </>
  );
}

function PayoutRow({ payout, trips, difference }: Settlement): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const trailing = (
    <>
      <Money amount={payout.amount} />
      {difference === 0 && <Badge label="Adds up" tone="accent" icon={Check} />}
    </>
  );
  return (
    <Row
      title={format.nearDay(payout.date)}
      subtitle={dotted(payout.platformName, format.count(trips.length, 'trip'))}
      trailing={trailing}
      onPress={() => navigate('Payout', { id: payout.id })}
    >
      {difference !== 0 && (
        <Text variant="label" color="warning">
          {format.money(difference)} unexplained
        </Text>
      )}
    </Row>
  );
}
