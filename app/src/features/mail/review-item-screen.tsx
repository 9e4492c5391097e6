import { getReviewSource, type ReviewItem } from '@fleet/core/mail/review-item';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useEditor, useRecord, useRecords } from '../../data/hooks';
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
  const { currency } = useAccount();
  if (!item) return <GoneScreen kind="reviewItems" />;
  const source = getReviewSource(item);
  return (
    <Screen title={source === 'file' ? 'File' : 'Mail'} footer={<Choices item={item} />}>
      {item.tripId ? (
        <Notice tone="accent" icon={CircleCheck}>
          You made a trip of this {source}.
        </Notice>
      ) : (
        <Notice tone="warning">{item.reason}</Notice>
      )}
      {source === 'file' && (
        <Text color="muted">
          To count these rows, enter them by hand in {currency}, or convert their amounts and import the file again.
        </Text>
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

function Choices({ item }: { item: ReviewItem }): ReactNode {
  const { id, tripId, dismissed, read } = item;
  const { navigate, goBack } = useNavigation();
  const editor = useEditor();
  const attempt = useAttempt();
  const trips = useRecords('trips');
  const trip = useMemo(
    () =>
      trips.get(tripId ?? '') ??
      trips.values().find((each) => each.externalRef === read.externalRef && each.platformName === read.platformName),
    [trips, tripId, read],
  );
  const setDismissed = (value: boolean): Promise<void> => editor.update('reviewItems', id, { dismissed: value });

  async function dismiss(): Promise<void> {
    if (await attempt(setDismissed(true), 'Dismissed', () => setDismissed(false))) goBack();
  }

  return (
    <>
      {trip && <Button label="Open its trip" onPress={() => navigate('Trip', { id: trip.id })} />}
      {!trip && getReviewSource(item) === 'mail' && (
        <Button label="Make a trip" onPress={() => navigate('TripFromMail', { id })} />
      )}
      {!dismissed && <Button kind="neutral" label="Dismiss" onPress={dismiss} />}
    </>
  );
}
