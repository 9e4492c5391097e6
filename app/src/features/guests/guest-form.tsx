import type { ReactNode } from 'react';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { FormScreen } from '../../ui/form/form-screen';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { ContactFields } from '../contacts/contact-fields';

export function GuestForm({ route: { params } }: ScreenProps<'GuestForm'>): ReactNode {
  const form = useRecordForm('guests', { record: useRecord('guests', params.id), defaults: params.defaults });
  return (
    <FormScreen title={params.id ? 'Edit guest' : 'New guest'} form={form}>
      <ContactFields control={form.control} isNew={!params.id} />
    </FormScreen>
  );
}
