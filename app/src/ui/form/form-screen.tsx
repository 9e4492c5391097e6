import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { Button } from '../buttons';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { useToast } from '../toast';
import { useConfirmLeave } from '../use-confirm-leave';
import type { SavingForm } from './use-saving-form';

const DISCARD = {
  title: 'Discard what you entered?',
  text: 'It has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

interface Props<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: SavingForm<Values>;
  /** Something outside the fields, such as a new receipt, would be lost by leaving. */
  unsaved?: boolean;
}

/** Saves and goes back, and asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  unsaved = false,
  children,
}: Props<Values>): ReactNode {
  const toast = useToast();
  const isSaved = useRef(false);
  const { formState } = useForm({ formControl: form.formControl });
  const leaveWithoutConfirming = useConfirmLeave(formState.isDirty || unsaved, DISCARD);

  // An earlier form's "Saved" must not seem to be about this one.
  useEffect(() => toast(undefined), [toast]);

  async function save(): Promise<void> {
    if (isSaved.current || !(await form.submit())) return;
    isSaved.current = true;
    toast({ text: 'Saved' });
    leaveWithoutConfirming();
  }

  const footer = (
    <>
      {form.failure ? <Notice tone="danger">{form.failure}</Notice> : null}
      <Button label="Save" onPress={save} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
