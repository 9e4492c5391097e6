import { isImplausibleJump } from '@fleet/core/vehicles/odometer';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import type { FieldPath } from 'react-hook-form';
import { useToday } from '../../data/hooks';
import type { SavingForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { useConfirm } from '../../ui/sheet';

/**
 * The same form, asking before it saves a mileage far above the car's or, unless `mayBeOld`, below it.
 * An unedited mileage is checked only if `isCarChanged`.
 */
export function useMileageCheck<Values extends { mileage: number | null }>(
  form: SavingForm<Values>,
  car: Vehicle | undefined,
  { mayBeOld = false, isCarChanged = false } = {},
): SavingForm<Values> {
  const confirm = useConfirm();
  const { distance } = useFormat();
  const today = useToday();

  async function isMeant(): Promise<boolean> {
    const { mileage } = form.getValues();
    const { isDirty } = form.getFieldState('mileage' as FieldPath<Values>);
    if (!car || mileage === null || !(isDirty || isCarChanged)) return true;
    const standing = `${car.name} is at ${distance(car.mileage)}.`;
    if (isImplausibleJump(car, mileage, today)) {
      return confirm({
        title: `Is ${distance(mileage)} right?`,
        text: `${standing} That would be ${distance(mileage - car.mileage)} more.`,
        yes: 'Yes, it is right',
        no: 'Change it',
        harmless: true,
      });
    }
    const isLowered = !mayBeOld && mileage < car.mileage;
    if (!isLowered) return true;
    return confirm({
      title: 'Lower the mileage?',
      text: `${standing} Take ${distance(mileage)} only if that was a mistake.`,
      yes: 'Correct it',
      harmless: true,
    });
  }

  return { ...form, submit: async () => (await isMeant()) && form.submit() };
}
