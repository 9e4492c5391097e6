import { progressOf } from '@fleet/core/trips/schedule';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow, useToday } from '../../data/hooks';
import { Tappable, TextButton } from '../../ui/buttons';
import { Meter } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Inline, Rows, SectionTitle } from '../../ui/layout';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { useShowTrips } from '../trips/trip-filters';
import { useTripNames } from '../trips/trip-names';
import { useLiveTrips } from '../trips/use-live-trips';

const SHOWN = 4;

export function OnTheRoad(): ReactNode {
  const showTrips = useShowTrips();
  const live = useLiveTrips();
  if (live.length === 0) return null;
  const seeAll = live.length > SHOWN && (
    <TextButton label={`See all ${live.length}`} onPress={() => showTrips({ state: 'in_progress' })} />
  );
  return (
    <>
      <SectionTitle title="On the road" action={seeAll} />
      <Rows>
        {live.slice(0, SHOWN).map((trip) => (
          <LiveTrip key={trip.id} trip={trip} />
        ))}
      </Rows>
    </>
  );
}

function LiveTrip({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { car, guest } = useTripNames(trip);
  const back = trip.returnLocal.startsWith(useToday())
    ? `today, ${format.time(trip.returnLocal)}`
    : format.nearDay(trip.returnLocal);
  return (
    <Tappable onPress={() => navigate('Trip', { id: trip.id })} style={styles.trip}>
      <Inline spread wrap gap={4}>
        <Text variant="caption">
          <Text variant="strong">{car}</Text> {guest}
        </Text>
        <Text variant="caption">Back {back.replace('Tomorrow', 'tomorrow')}</Text>
      </Inline>
      <Meter parts={[{ color: 'accent', value: progressOf(trip, useNow()) }]} outOf={1} />
      <WaitingMarkLine id={trip.id} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ trip: { gap: 8, paddingVertical: 12 } });
