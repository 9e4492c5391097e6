import { passwordChange } from '@fleet/core/account/sign-in';
import { fieldRefusal, validOrRefused } from '@fleet/core/refusal';
import type { ReactNode } from 'react';
import { useAccountData } from '../../data/hooks';
import { FormSheet } from '../../ui/form/form-sheet';
import { useSavingForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Text } from '../../ui/text';
import { NewPasswordField, PasswordField } from './credential-fields';

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { send } = useAccountData();
  const form = useSavingForm({ currentPassword: '', newPassword: '', repeated: '' }, async (values) => {
    const json = validOrRefused(passwordChange.safeParse(values));
    if (values.repeated !== values.newPassword) throw fieldRefusal('repeated', 'The two new passwords differ');
    await send({ method: 'POST', path: '/auth/change-password', json });
  });
  const { control } = form;

  return (
    <FormSheet title="Change password" done="Password changed" form={form} onClose={onClose}>
      <Rows>
        <PasswordField control={control} name="currentPassword" label="Current password" />
        <NewPasswordField control={control} name="newPassword" label="New password" />
        <NewPasswordField control={control} name="repeated" label="Repeat it" placeholder="Required" />
      </Rows>
      <Text variant="caption">Your other phones will be signed out.</Text>
    </FormSheet>
  );
}
