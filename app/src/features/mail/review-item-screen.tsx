import type { ReviewItem } from '@fleet/core/mail/review-item';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo } from 'react';
import { useEditor, useRecord, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/buttons';
import { dotted } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Card, Divider, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { useArrivalText } from './use-mailbox';

export function ReviewItemScreen({ route }: ScreenProps<'ReviewItem'>): ReactNode {
  const item = useRecord('reviewItems', route.params.id);
  const arrival = useArrivalText();
  if (!item) return <GoneScreen kind="reviewItems" />;
  return (
    <Screen title="Mail" footer={<Choices item={item} />}>
      {item.tripId ? (
        <Notice tone="accent" icon={CircleCheck}>
          You made a trip of this mail.
        </Notice>
      ) : (
        <Notice tone="warning">{item.reason}</Notice>
      )}
      <Card>
        <Stack gap={2}>
          <Text variant="heading">{item.subject || 'No subject'}</Text>
          <Text variant="caption">{dotted(item.sender, arrival(item.receivedAt))}</Text>
        </Stack>
        <Divider />
        <Text selectable>{item.text || 'It has no text.'}</Text>
      </Card>
    </Screen>
  );
}

function Choices({ item: { id, tripId, dismissed, read } }: { item: ReviewItem }): ReactNode {
  const { navigate, goBack } = useNavigation();
  const editor = useEditor();
  const attempt = useAttempt();
  const trips = useRecords('trips');
  const trip = useMemo(
    () =>
      trips.get(tripId ?? '') ??
      [...trips.values()].find(
        (each) => each.externalRef === read.externalRef && each.platformName === read.platformName,
      ),
    [trips, tripId, read],
  );
  const setDismissed = (value: boolean): Promise<void> => editor.update('reviewItems', id, { dismissed: value });

  async function dismiss(): Promise<void> {
    if (await attempt(setDismissed(true), 'Dismissed', () => setDismissed(false))) goBack();
  }

  return (
    <>
      {trip ? (
        <Button label="Open its trip" onPress={() => navigate('Trip', { id: trip.id })} />
      ) : (
        <Button label="Make a trip" onPress={() => navigate('TripFromMail', { id })} />
      )}
      {!dismissed && <Button kind="neutral" label="Dismiss" onPress={dismiss} />}
    </>
  );
}
