import { sortBy } from '@fleet/core/collections';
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
export function GuestField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const guests = useRecords('guests');
  const editor = useEditor();
  const attempt = useAttempt();
  const options = useMemo(() => {
    const inOrder = sortBy(guests.values(), ({ name }) => name.toLowerCase());
    return [
      { value: null, label: 'No guest' },
      ...inOrder.map(({ id, name, phone, email }) => ({ value: id, label: name, detail: dotted(phone, email) })),
    ];
  }, [guests]);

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
