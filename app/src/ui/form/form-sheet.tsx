import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { Button } from '../buttons';
import { Notice } from '../notice';
import { Sheet, type SheetProps } from '../sheet';
import { useToast } from '../toast';
import type { SavingForm } from './use-saving-form';

interface Props<Values extends FieldValues> extends PropsWithChildren<SheetProps> {
  form: SavingForm<Values>;
  button?: string;
  /** The toast after saving. */
  done?: string;
}

/** A form of a field or two, over the screen that it belongs to. */
export function FormSheet<Values extends FieldValues>({
  form,
  button = 'Save',
  done = 'Saved',
  children,
  ...sheet
}: Props<Values>): ReactNode {
  const toast = useToast();
  const { formState } = useForm({ formControl: form.formControl });

  async function save(): Promise<void> {
    if (!(await form.submit())) return;
    sheet.onClose();
    toast({ text: done });
  }

  return (
    <Sheet {...sheet}>
      {children}
      {form.failure ? <Notice tone="danger">{form.failure}</Notice> : null}
      <Button label={button} busy={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
