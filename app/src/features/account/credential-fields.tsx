import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/typed-fields';
import type { InputProps } from '../../ui/input';

type Props<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="you@example.com"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <TextField
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      placeholder="Required"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return <PasswordField autoComplete="new-password" placeholder="8+ characters" {...props} />;
}
