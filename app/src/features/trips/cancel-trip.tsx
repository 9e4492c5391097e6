import type { Trip } from '@fleet/core/trips/trip';
import { type ReactNode, useState } from 'react';
import { useClient, useEditor } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { FormSheet } from '../../ui/form/form-sheet';
import { AmountField } from '../../ui/form/typed-fields';
import { useSavingForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';

export function CancelTrip({ trip }: { trip: Trip }): ReactNode {
  const editor = useEditor();
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const restore = (): Promise<boolean> =>
    attempt(editor.update('trips', trip.id, { cancelledAt: null }), 'Trip restored');
  return (
    <>
      {trip.cancelledAt ? (
        <Button kind="neutral" label="Restore trip" onPress={restore} />
      ) : (
        <Button kind="neutral" label="Cancel trip" onPress={() => setAsking(true)} />
      )}
      {isAsking && <CancelSheet id={trip.id} onClose={() => setAsking(false)} />}
    </>
  );
}

function CancelSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const editor = useEditor();
  const { now } = useClient().device;
  const form = useSavingForm({ platformFee: 0 }, (fee) => editor.update('trips', id, { ...fee, cancelledAt: now() }));
  return (
    <FormSheet title="Cancel this trip?" form={form} button="Cancel the trip" done="Trip cancelled" onClose={onClose}>
      <Text color="muted">It will earn nothing, and the car will be free on those days.</Text>
      <Rows>
        <AmountField control={form.control} name="platformFee" label="Fee you still pay" whenEmpty={0} />
      </Rows>
    </FormSheet>
  );
}
