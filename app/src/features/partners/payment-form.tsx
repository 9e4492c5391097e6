import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Text } from '../../ui/text';

export function PartnerPaymentForm({ route: { params } }: ScreenProps<'PartnerPaymentForm'>): ReactNode {
  const record = useRecord('partnerPayments', params.id);
  const form = useRecordForm('partnerPayments', { record, defaults: { date: useToday(), ...params.defaults } });
  const { control } = form;
  const partnerId = useWatch({ control, name: 'partnerId' });
  const partner = useRecord('partners', partnerId);
  return (
    <FormScreen title={partner ? `Payment to ${partner.name}` : 'Payment'} form={form}>
      <AmountField hero autoFocus={!form.getValues('amount')} control={control} name="amount" label="Amount" />
      <Rows>
        <DayField control={control} name="date" label="Paid on" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </Rows>
      <Text variant="caption">This lowers what you owe them. It sends no money, and is not an expense of any car.</Text>
      {record && <DeleteButton kind="partnerPayments" id={record.id} />}
    </FormScreen>
  );
}
