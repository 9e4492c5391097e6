import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Input, type InputProps } from '../input';
import { Inline } from '../layout';
import { Text } from '../text';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

/** Puts a field's error right under it. */
export function WithError({
  error,
  children,
}: PropsWithChildren<{ error: Pick<FieldError, 'message'> | undefined }>): ReactNode {
  return (
    <View>
      {children}
      {error && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error.message}
        </Text>
      )}
    </View>
  );
}

export function LabelledRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Inline spread wrap style={styles.row}>
      <Text>{label}</Text>
      {children}
    </Inline>
  );
}

export function InputRow({ label, unit, ...input }: InputProps & { label: string; unit?: string }): ReactNode {
  return (
    <LabelledRow label={label}>
      <Input aria-label={label} style={input.multiline ? styles.paragraph : styles.line} {...input} />
      {unit ? <Text color="muted">{unit}</Text> : null}
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 4, alignContent: 'center' },
  line: { textAlign: 'right' },
  paragraph: { textAlign: 'right', paddingTop: 13, paddingBottom: 4 },
  error: { paddingBottom: 10 },
});
