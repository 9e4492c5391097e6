import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { SwitchRow } from '../../ui/form/choice-fields';
import { DayField } from '../../ui/form/date-fields';
import { DeleteButton } from '../../ui/form/delete-button';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/typed-fields';
import { useRecordForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { CarField } from '../vehicles/car-options';

export function TaskForm({ route: { params } }: ScreenProps<'TaskForm'>): ReactNode {
  const record = useRecord('tasks', params.id);
  const form = useRecordForm('tasks', { record, defaults: params.defaults });
  const { control } = form;
  const isDone = useWatch({ control, name: 'done' });
  const setDone = (done: boolean): void => form.setValue('done', done, { shouldDirty: true });
  return (
    <FormScreen title={params.id ? 'Edit task' : 'New task'} form={form}>
      <Rows>
        <TextField control={control} name="title" label="Task" placeholder="What needs doing" autoFocus={!params.id} />
        <CarField control={control} name="vehicleId" label="Car" noCar="No car" />
        <DayField optional control={control} name="dueDate" label="Due" />
        {record && <SwitchRow label="Done" value={isDone} onChange={setDone} />}
      </Rows>
      {record && <DeleteButton kind="tasks" id={record.id} />}
    </FormScreen>
  );
}
