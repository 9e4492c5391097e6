import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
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

/** Saves and goes back, and asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  children,
}: PropsWithChildren<{ title: string; form: SavingForm<Values> }>): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isSaved = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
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
