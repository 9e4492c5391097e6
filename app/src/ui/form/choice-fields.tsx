import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, Tappable } from '../buttons';
import { Inline } from '../layout';
import { type Option, OptionSheet, type OptionSheetProps } from '../pickers/option-sheet';
import { ValueRow } from '../row';
import { fillOf } from '../style-for';
import { useTheme } from '../theme';
import { type FieldProps, LabelledRow, WithError } from './field';

type Choice = string | null;

export function PickerRow<Value>({
  label,
  ...picker
}: Omit<OptionSheetProps<Value>, 'title' | 'onClose'> & { label: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  return (
    <>
      <ValueRow label={label} value={chosen?.label ?? 'Choose'} isUnset={!chosen} onPress={() => setOpen(true)} />
      {isOpen && <OptionSheet title={label} onClose={() => setOpen(false)} {...picker} />}
    </>
  );
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  ...picker
}: FieldProps<Values> & Pick<OptionSheetProps<Choice>, 'options' | 'extra'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WithError error={fieldState.error}>
      <PickerRow<Choice> value={field.value} onChange={field.onChange} {...picker} />
    </WithError>
  );
}

/** A few short choices, each one tap away. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & { options: Option<Choice>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WithError error={fieldState.error}>
      <Inline wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Inline>
    </WithError>
  );
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  const theme = useTheme();
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <LabelledRow label={label}>
        <View style={[styles.track, fillOf(value ? theme.accent : theme.line), value && styles.on]}>
          <View style={[styles.thumb, fillOf(value ? theme.card : theme.muted)]} />
        </View>
      </LabelledRow>
    </Tappable>
  );
}

/** The options for a table of labels, such as `categoryNames`. */
export function optionsOf<Value extends string>(labels: Record<Value, string | { label: string }>): Option<Value>[] {
  return Object.entries<string | { label: string }>(labels).map(([value, named]) => ({
    value: value as Value,
    label: typeof named === 'string' ? named : named.label,
  }));
}

const styles = StyleSheet.create({
  track: { width: 50, borderRadius: 15, padding: 4, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
