import type { FieldsOf } from '@fleet/core/records/kinds';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import type { SavingForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';

type CarForm = SavingForm<FieldsOf<'vehicles'>>;

/** The same form, asking before it saves a mileage below the car's. */
export function useMileageCheck(form: CarForm, car: Vehicle | undefined): CarForm {
  const confirm = useConfirm();
  const format = useFormat();

  async function isMeant(): Promise<boolean> {
    const mileage = form.getValues('mileage');
    const isLowered = car && mileage < car.mileage && mileage !== form.formState.defaultValues?.mileage;
    if (!isLowered) return true;
    return confirm({
      title: 'Lower the mileage?',
      text: `${car.name} is at ${format.distance(car.mileage)}. Take ${format.distance(mileage)} only if that was a mistake.`,
      yes: 'Correct it',
      harmless: true,
    });
  }

  return { ...form, submit: async () => (await isMeant()) && form.submit() };
}
