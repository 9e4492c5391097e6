import { endOfIntervals, type Interval, intervals } from '@fleet/core/recurring-expenses/intervals';
import { isSpan } from '@fleet/core/recurring-expenses/repeating';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField, optionsOf, PickerRow, SwitchRow } from '../../ui/form/choice-fields';
import { useFormValues } from '../../ui/form/use-form-values';
import type { SavingForm } from '../../ui/form/use-saving-form';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ExpenseValues } from '../expenses/use-expense-form';

type Form = SavingForm<ExpenseValues>;

export const intervalOptions = intervals.map((value) => ({ value, label: `Every ${value}` }));
const reaches = optionsOf<ExpenseValues['appliesTo']>({ one: 'Only this one', later: 'This and later ones' });

function setSpread(form: Form, every: Interval, spread: boolean): void {
  const startDate = form.getValues('startDate');
  form.setValue('endDate', spread ? endOfIntervals(startDate, every) : startDate, { shouldDirty: true });
}

export function RepeatField({ form, optional }: { form: Form; optional: boolean }): ReactNode {
  const interval = useWatch({ control: form.control, name: 'every' });

  function change(every: Interval | null): void {
    form.setValue('every', every, { shouldDirty: true });
    if (every && isSpan(form.getValues())) setSpread(form, every, true);
  }

  const options = [...(optional ? [{ value: null, label: 'Never' }] : []), ...intervalOptions];
  return <PickerRow label="Repeat" options={options} value={interval} onChange={change} />;
}

export function SpreadField({ form, every }: { form: Form; every: Interval }): ReactNode {
  const values = useFormValues(form.control);
  return (
    <SwitchRow
      label={`Spread over the ${every}`}
      value={isSpan(values)}
      onChange={(spread) => setSpread(form, every, spread)}
    />
  );
}

export function AppliesToField({ form, every }: { form: Form; every: Interval }): ReactNode {
  return (
    <Card gap={8}>
      <Text variant="caption">This repeats every {every}. Your changes apply to:</Text>
      <ChipsField control={form.control} name="appliesTo" label="Changes apply to" options={reaches} />
    </Card>
  );
}
