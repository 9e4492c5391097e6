import type { Contact } from '@fleet/core/contacts/contact';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/typed-fields';
import { Rows } from '../../ui/layout';

type Details = Omit<Contact, 'id'>;

export function ContactFields<Values extends Details>({
  control,
  isNew,
}: {
  control: Control<Values>;
  isNew: boolean;
}): ReactNode {
  const field = (name: keyof Details, label: string): FieldProps<Values> => ({
    control,
    name: name as FieldPath<Values>,
    label,
  });
  return (
    <Rows>
      <TextField {...field('name', 'Name')} placeholder="Required" autoCapitalize="words" autoFocus={isNew} />
      <TextField {...field('phone', 'Phone')} placeholder="Optional" inputMode="tel" />
      <TextField {...field('email', 'Email')} placeholder="Optional" inputMode="email" autoCapitalize="none" />
      <TextField {...field('notes', 'Notes')} placeholder="Optional" multiline />
    </Rows>
  );
}
