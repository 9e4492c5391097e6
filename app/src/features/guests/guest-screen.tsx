import { historyOfGuest } from '@fleet/core/guests/guest-history';
import { type ReactNode, useMemo } from 'react';
import { useNow, useRecord, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button, TextButton } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { DeleteButton } from '../../ui/form/delete-button';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Card, Inline } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { ContactCard } from '../contacts/contact-card';
import { TripRow } from '../trips/trip-row';

export function GuestScreen({ route, navigation: { navigate } }: ScreenProps<'Guest'>): ReactNode {
  const { id } = route.params;
  const guest = useRecord('guests', id);
  const trips = useRecords('trips');
  const adjustments = useRecords('adjustments');
  const now = useNow();
  const format = useFormat();
  const history = useMemo(() => historyOfGuest({ trips, adjustments }, id, now), [trips, adjustments, id, now]);
  if (!guest) return <GoneScreen kind="guests" />;

  const addTrip = (): void => navigate('TripForm', { defaults: { guestId: id } });
  const header = (
    <>
      <ContactCard contact={guest} caption="Guest" />
      <Card>
        <Inline wrap gap={32}>
          <Figure label="Brought in" value={history.broughtIn} variant="figure" />
          <Figure label="Booked ahead" value={history.booked} variant="figure" />
        </Inline>
      </Card>
    </>
  );
  const action = <TextButton label="Add a trip" onPress={addTrip} />;
  return (
    <Screen fixed title={guest.name} action={<TextButton label="Edit" onPress={() => navigate('GuestForm', { id })} />}>
      <List
        header={header}
        sections={[{ title: format.count(history.trips.length, 'trip'), action, items: history.trips }]}
        inSight={7}
        keyOf={idOf}
        renderItem={(trip) => <TripRow trip={trip} />}
        empty={<Button kind="secondary" label="Add their first trip" onPress={addTrip} />}
        footer={<DeleteButton kind="guests" id={id} warning="Their trips stay in your books. This cannot be undone." />}
      />
    </Screen>
  );
}
