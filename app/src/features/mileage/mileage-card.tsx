import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { NumberField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { useFormat } from '../../ui/format';
import { Card, Inline, Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useToast } from '../../ui/toast';
import { useMileageCheck } from './use-mileage-check';

export function MileageCard({ car, onPress }: { car: Vehicle; onPress?(): void }): ReactNode {
  const [isUpdating, setUpdating] = useState(false);
  const close = (): void => setUpdating(false);
  return (
    <Card>
      <Inline spread wrap>
        <Figure variant="figure" label="Mileage" value={useFormat().distance(car.mileage)} onPress={onPress} />
        <Button small kind="secondary" label="Update mileage" onPress={() => setUpdating(true)} />
      </Inline>
      {isUpdating && (
        <Sheet title="Update mileage" onClose={close}>
          <MileageForm car={car} onSaved={close} />
        </Sheet>
      )}
    </Card>
  );
}

/** Not a `FormSheet`, because the question about a lower figure has to be asked from inside the sheet. */
function MileageForm({ car, onSaved }: { car: Vehicle; onSaved(): void }): ReactNode {
  const toast = useToast();
  const form = useMileageCheck(useRecordForm('vehicles', { record: car, onSaved }), car);
  const { formState } = useForm({ formControl: form.formControl });

  async function saveMileage(): Promise<void> {
    if (await form.submit()) toast({ text: 'Saved' });
  }

  return (
    <>
      <Rows>
        <NumberField autoFocus control={form.control} name="mileage" label="Mileage" unit={useAccount().distanceUnit} />
      </Rows>
      {form.failure ? <Notice tone="danger">{form.failure}</Notice> : null}
      <Button label="Save" busy={formState.isSubmitting} onPress={saveMileage} />
    </>
  );
}
