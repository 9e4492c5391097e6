import type { Cost } from '@fleet/core/expenses/count-once';
import { interestOf, type Payment, paymentsUntilEnd } from '@fleet/core/loans/amortization';
import { loanTerms } from '@fleet/core/loans/loan';
import { smallestCoin } from '@fleet/core/money/cents';
import type { FieldsOf } from '@fleet/core/records/kinds';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useAccount, useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { DayField } from '../../ui/form/date-fields';
import { InputRow, WithError } from '../../ui/form/field';
import { FormScreen } from '../../ui/form/form-screen';
import { AmountField, NumberField, TextField } from '../../ui/form/typed-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { AlreadyImported } from '../expenses/already-imported';
import { useDeletionCheck } from '../recurring-expenses/use-deletion-check';
import { CarField, useOnlyCar } from '../vehicles/car-options';

export function LoanForm({ route: { params } }: ScreenProps<'LoanForm'>): ReactNode {
  const record = useRecord('loans', params.id);
  const today = useToday();
  const uncheckedForm = useRecordForm('loans', {
    record,
    defaults: { months: 60, startDate: today, vehicleId: useOnlyCar(), ...params.defaults },
  });
  const form = useDeletionCheck(uncheckedForm, record && { kind: 'loans', record });
  const { control } = form;
  const values = useFormValues(control);
  const coin = smallestCoin(useAccount().currency);
  const payments = loanTerms.safeEncode(values).success ? paymentsUntilEnd(values, coin) : [];
  const costsOf = ({ vehicleId }: FieldsOf<'loans'>, all: Payment[]): Cost[] =>
    all.filter(({ date }) => date <= today).map((payment) => ({ ...payment, vehicleId, category: 'loan' }));
  return (
    <FormScreen title={params.id ? 'Edit loan' : 'New loan'} form={form}>
      <AmountField hero autoFocus={!params.id} control={control} name="principal" label="Amount borrowed" />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <RateField control={control} />
        <NumberField control={control} name="months" label="Term" unit="months" />
        <DayField control={control} name="startDate" label="First payment" />
        <TextField control={control} name="lender" label="Lender" placeholder="Optional" autoCapitalize="words" />
        {record && <DayField control={control} name="until" label="Paid off early" optional />}
      </Rows>
      <AlreadyImported
        control={control}
        costs={costsOf(values, payments)}
        before={record && costsOf(record, paymentsUntilEnd(record, coin))}
      />
      <PaymentsNotice payments={payments} />
      {record && (
        <Notice tone="warning">
          A change here corrects past payments too, except what you changed on them. If you refinanced, mark this loan
          paid off and add the new one.
        </Notice>
      )}
    </FormScreen>
  );
}

/** The form holds the rate with a point, whichever mark the host types. */
function RateField({ control }: { control: Control<FieldsOf<'loans'>> }): ReactNode {
  const { decimalMark } = useFormat();
  const { field, fieldState } = useController({ control, name: 'rate' });
  return (
    <WithError error={fieldState.error}>
      <InputRow
        ref={field.ref}
        label="Interest rate"
        unit="% a year"
        inputMode="decimal"
        value={field.value?.replace('.', decimalMark) ?? ''}
        onChangeText={(text) => field.onChange(text.replace(/[\s%]/g, '').replace(',', '.'))}
      />
    </WithError>
  );
}

function PaymentsNotice({ payments }: { payments: Payment[] }): ReactNode {
  const format = useFormat();
  if (!payments[0]) return null;
  return (
    <Notice tone="accent" icon={Landmark}>
      {format.count(payments.length, 'monthly payment')} of {format.money(payments[0].amount)}, with{' '}
      {format.money(interestOf(payments))} of interest in all. Each becomes an expense on its day, past ones too.
    </Notice>
  );
}
