import { type Category, categories, categoryNames } from '@fleet/core/expenses/expense';
import { monthOf } from '@fleet/core/time/days';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Chip } from '../../ui/buttons';
import { ChipsField, optionsOf } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { PercentField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Inline, Rows, SectionTitle } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { CarField, useOnlyCar } from '../vehicles/car-options';

const bases = optionsOf({ profit: 'Share of profit', income: 'Share of income' });

export function PartnerShareForm({ route: { params } }: ScreenProps<'PartnerShareForm'>): ReactNode {
  const record = useRecord('partnerShares', params.id);
  const form = useRecordForm('partnerShares', {
    record,
    defaults: { startDate: `${monthOf(useToday())}-01`, vehicleId: useOnlyCar(), ...params.defaults },
  });
  const { control } = form;
  const [basis, counted] = useWatch({ control, name: ['basis', 'categories'] });

  function toggle(category: Category): void {
    const chosen = categories.filter((each) => counted.includes(each) !== (each === category));
    form.setValue('categories', chosen, { shouldDirty: true });
  }

  return (
    <FormScreen title={params.id ? 'Edit share' : 'New share'} form={form}>
      <ChipsField control={control} name="basis" label="Kind of share" options={bases} />
      <Rows>
        <CarField control={control} name="vehicleId" label="Car" />
        <PercentField control={control} name="percent" label="Percentage" placeholder="Required" />
        <DayField control={control} name="startDate" label="First day" />
        <DayField optional control={control} name="endDate" label="Last day" />
      </Rows>
      {basis === 'profit' && (
        <>
          <SectionTitle title="Expenses that count" />
          <Inline wrap role="group" aria-label="Expenses that count">
            {categories.map((category) => (
              <Chip
                key={category}
                role="checkbox"
                label={categoryNames[category]}
                icon={counted.includes(category) ? Check : Minus}
                selected={counted.includes(category)}
                onPress={() => toggle(category)}
              />
            ))}
          </Inline>
          <Text variant="caption">These come off the car’s income first. Fleet-wide expenses never do.</Text>
        </>
      )}
      {record && (
        <>
          <Notice tone="info" icon={Info}>
            A change counts from the first day, and corrects past statements. For new terms from now on, give this share
            a last day and add another.
          </Notice>
          <DeleteButton
            kind="partnerShares"
            id={record.id}
            warning="The next statement takes back all that it earned. To end it instead, give it a last day."
          />
        </>
      )}
    </FormScreen>
  );
}
