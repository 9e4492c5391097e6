import { completedTimes } from '@fleet/core/availability/spans';
import { carFinder } from '@fleet/core/imports/car-reference';
import { toInstant } from '@fleet/core/time/zones';
import type { ReactNode } from 'react';
import { useAccount, useEditor, useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Card, Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { GuestField } from '../guests/guest-field';
import { TripTimes } from '../trips/trip-times';
import { CarField, useCars, useOnlyCar } from '../vehicles/car-options';

/** The form for a trip whose mail could not be read, with that mail below it to copy from. */
export function TripFromMail({ route: { params } }: ScreenProps<'TripFromMail'>): ReactNode {
  const { read = {}, subject, text } = useRecord('reviewItems', params.id) ?? {};
  const { timezone } = useAccount();
  const editor = useEditor();
  const attempt = useAttempt();
  const cars = useCars();
  const onlyCar = useOnlyCar();
  const { pickup, back } = completedTimes(read, useToday());
  const form = useRecordForm('trips', {
    record: undefined,
    defaults: {
      vehicleId: carFinder(cars)(read.car ?? {}, null) ?? onlyCar,
      pickupAt: toInstant(pickup, timezone),
      returnAt: toInstant(back, timezone),
      grossAmount: read.earnings,
      notes: subject,
    },
    onSaved: (tripId) => attempt(editor.update('reviewItems', params.id, { tripId }), 'Saved'),
  });
  const { control } = form;
  return (
    <FormScreen title="Trip from a mail" form={form}>
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <GuestField control={control} name="guestId" label="Guest" trip={read.externalRef ? read : undefined} />
      </Rows>
      <TripTimes form={form} isReturnKnown={read.returnLocal !== undefined} />
      {!(read.pickupLocal && read.returnLocal) && (
        <Notice tone="warning">Not all times could be read. Check them against the mail below.</Notice>
      )}
      <Rows>
        <AmountField control={control} name="grossAmount" label="You earn" />
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Rows>
      <Card gap={4}>
        <Text variant="caption">The mail</Text>
        <Text selectable>{text}</Text>
      </Card>
    </FormScreen>
  );
}
