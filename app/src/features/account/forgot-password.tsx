import {
  type Credentials,
  passwordReset,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  resetCodeRequest,
} from '@fleet/core/account/sign-in';
import { validOrRefused } from '@fleet/core/refusal';
import Mail from 'lucide-react-native/icons/mail';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import { useClient } from '../../data/hooks';
import { Button, TextButton } from '../../ui/buttons';
import { TextField } from '../../ui/form/typed-fields';
import { type SavingForm, useSavingForm } from '../../ui/form/use-saving-form';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useAttempt } from '../../ui/toast';
import { EmailField, NewPasswordField } from './credential-fields';

interface Props {
  email: string;
  onReset(credentials: Credentials): void;
}

export function ForgotPassword({ email, onReset }: Props): ReactNode {
  const { send } = useClient();
  const attempt = useAttempt();
  const [mailedTo, setMailedTo] = useState<string>();

  async function askForCode(values: { email: string }): Promise<void> {
    const json = validOrRefused(resetCodeRequest.safeParse(values));
    await send({ method: 'POST', path: '/auth/forgot-password', json });
    setMailedTo(json.email);
  }

  const asking = useSavingForm({ email }, askForCode);
  const resetting = useSavingForm({ code: '', newPassword: '' }, async (values) => {
    const json = validOrRefused(passwordReset.safeParse({ ...values, email: mailedTo }));
    await send({ method: 'POST', path: '/auth/reset-password', json });
    onReset({ email: json.email, password: json.newPassword });
  });

  if (!mailedTo) {
    return (
      <Step key="email" form={asking} text="We’ll email you a code to choose a new password." button="Email me a code">
        <EmailField control={asking.control} name="email" label="Email" onSubmitEditing={asking.submit} />
      </Step>
    );
  }
  const text = `If ${mailedTo} has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`;
  return (
    <>
      <Step key="code" form={resetting} text={text} button="Set password and sign in">
        <TextField
          control={resetting.control}
          name="code"
          label="Code"
          placeholder={`${RESET_CODE_DIGITS} digits`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField control={resetting.control} name="newPassword" label="New password" />
      </Step>
      <TextButton
        label="Send a new code"
        onPress={() => attempt(askForCode({ email: mailedTo }), 'Check your email')}
      />
    </>
  );
}

function Step<Values extends FieldValues>({
  form,
  text,
  button,
  children,
}: PropsWithChildren<{ form: SavingForm<Values>; text: string; button: string }>): ReactNode {
  const { errors, isSubmitting } = useForm({ formControl: form.formControl }).formState;
  const isBesideField = Object.keys(errors).length > 0;
  return (
    <>
      <Notice tone="info" icon={Mail}>
        {text}
      </Notice>
      <Rows>{children}</Rows>
      {form.failure && !isBesideField ? <Notice tone="danger">{form.failure}</Notice> : null}
      <Button label={button} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}
