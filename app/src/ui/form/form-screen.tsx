import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { Button } from '../buttons';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { useConfirm } from '../sheet';
import { useToast } from '../toast';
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
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isSaved = useRef(false);
  const { formState } = useForm({ formControl: form.formControl });

  // An earlier form's "Saved" must not seem to be about this one.
  useEffect(() => toast(undefined), [toast]);

  usePreventRemove(formState.isDirty || unsaved, async ({ data }) => {
    if (isSaved.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  async function save(): Promise<void> {
    if (isSaved.current || !(await form.submit())) return;
    isSaved.current = true;
    toast({ text: 'Saved' });
    navigation.goBack();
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
