import { sortBy } from '@fleet/core/collections';
import type { Trip } from '@fleet/core/trips/trip';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useEditor, useRecords } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { PickerField } from '../../ui/form/choice-fields';
import type { FieldProps } from '../../ui/form/field';
import { dotted } from '../../ui/format';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';

/** Picks a guest, or adds one by name without leaving the form. */
export function GuestField<Values extends FieldValues>({
  trip,
  ...props
}: FieldProps<Values> & { trip: Partial<Pick<Trip, 'guestName' | 'platformName'>> | undefined }): ReactNode {
  const guests = useRecords('guests');
  const editor = useEditor();
  const attempt = useAttempt();
  const options = useMemo(() => {
    const inOrder = sortBy(guests.values(), ({ name }) => name.toLowerCase());
    const unlinked = trip?.guestName
      ? { label: trip.guestName, detail: `The name from ${trip.platformName}` }
      : { label: 'No guest' };
    return [
      { value: null, ...unlinked },
      ...inOrder.map(({ id, name, phone, email }) => ({ value: id, label: name, detail: dotted(phone, email) })),
    ];
  }, [guests, trip]);

  const offerToAdd = (name: string, choose: (id: string) => void): ReactNode =>
    name ? (
      <Button
        kind="secondary"
        icon={UserPlus}
        label={`Add “${name}”`}
        onPress={() => attempt(editor.create('guests', { name }).then(choose), 'Guest added')}
      />
    ) : (
      <Text variant="caption">To add a guest, type their name.</Text>
    );
  return <PickerField {...props} options={options} extra={offerToAdd} />;
}
