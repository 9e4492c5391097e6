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
      <Text style={styles.label}>{label}</Text>
      {children}
    </Inline>
  );
}

/** The input asks for the width of its text, and moves under the label when the two do not fit side by side. */
export function InputRow({ label, unit, ...props }: InputProps & { label: string; unit?: string }): ReactNode {
  const input = <Input aria-label={label} style={[styles.input, props.multiline && styles.paragraph]} {...props} />;
  if (!unit) return <LabelledRow label={label}>{input}</LabelledRow>;

  const showsWords = /^\D+$/.test(props.value || props.placeholder || '');
  return (
    <LabelledRow label={label}>
      <Inline gap={6} style={styles.withUnit}>
        {input}
        {!showsWords && <Text color="muted">{unit}</Text>}
      </Inline>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 4, rowGap: 0, alignContent: 'center' },
  label: { paddingVertical: 6 },
  input: { flexBasis: 'auto', maxWidth: '100%', textAlign: 'right' },
  paragraph: { paddingTop: 13, paddingBottom: 4 },
  withUnit: { flexGrow: 1, flexShrink: 1 },
  error: { paddingBottom: 10 },
});
