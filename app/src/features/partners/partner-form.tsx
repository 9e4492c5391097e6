import { roleNames } from '@fleet/core/partners/partner';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Text } from '../../ui/text';
import { ContactFields } from '../contacts/contact-fields';

const roles = optionsOf(roleNames);

export function PartnerForm({ route: { params } }: ScreenProps<'PartnerForm'>): ReactNode {
  const form = useRecordForm('partners', { record: useRecord('partners', params.id), defaults: params.defaults });
  return (
    <FormScreen title={params.id ? 'Edit partner' : 'New partner'} form={form}>
      <ChipsField control={form.control} name="role" label="Role" options={roles} />
      <ContactFields control={form.control} isNew={!params.id} />
      <Text variant="caption">A co-host or an investor can have a share in your cars.</Text>
    </FormScreen>
  );
}
