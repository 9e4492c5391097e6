import { DECIMAL, fromDecimal, isInWholeCoins, toDecimal } from '@fleet/core/money/cents';
import { readAmount } from '@fleet/core/money/read-amount';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../data/hooks';
import { useFormat } from '../format';
import { Input, type InputProps } from '../input';
import { Inline, Stack } from '../layout';
import { Text, textStyles } from '../text';
import { type FieldProps, InputRow, WithError } from './field';
import { type NumberProps, useTypedNumber } from './use-typed-number';

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...input
}: FieldProps<Values> & InputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WithError error={fieldState.error}>
      <InputRow ref={field.ref} value={field.value ?? ''} onChangeText={field.onChange} {...input} />
    </WithError>
  );
}

const readWhole = (text: string): number | string =>
  /^(\d{1,15}|\d{1,3}([\s.,']\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : 'Enter a whole number';

export function NumberField<Values extends FieldValues>({
  unit,
  ...props
}: NumberProps<Values> & { unit?: string }): ReactNode {
  const { number } = useFormat();
  const { input, error } = useTypedNumber(props, {
    // Without a unit it may be a year, which takes no separator.
    write: (value) => (unit && readWhole(number(value)) === value ? number(value) : String(value)),
    read: readWhole,
  });
  return (
    <WithError error={error}>
      <InputRow label={props.label} unit={unit} inputMode="numeric" selectTextOnFocus {...input} />
    </WithError>
  );
}

/** The form holds hundredths of a percent. */
export function PercentField<Values extends FieldValues>(props: NumberProps<Values>): ReactNode {
  const { decimalMark } = useFormat();
  const { input, error } = useTypedNumber(props, {
    write: (hundredths) => toDecimal(hundredths).replace('.00', '').replace('.', decimalMark),
    read(text) {
      const decimal = text.replace(/[\s%]/g, '').replace(',', '.');
      return DECIMAL.test(decimal) ? fromDecimal(decimal) : 'Enter a percentage with at most two decimals';
    },
  });
  return (
    <WithError error={error}>
      <InputRow label={props.label} unit="%" inputMode="decimal" {...input} />
    </WithError>
  );
}

interface AmountProps {
  /** For a form that is mostly about this amount. */
  hero?: boolean;
  /** The host types 5 and means −5. */
  negated?: boolean;
}

export function AmountField<Values extends FieldValues>({
  hero,
  negated,
  ...props
}: NumberProps<Values> & AmountProps): ReactNode {
  const signed = (amount: number): number => (negated ? 0 - amount : amount);
  const format = useFormat();
  const { currency } = useAccount();

  /** As money is shown elsewhere, provided that the host could edit that text and have it read back. */
  function write(amount: number): string {
    const money = hero ? format.money(amount).replace(format.currencySymbol, '').trim() : format.money(amount);
    const reading = readAmount(money, format.decimalMark);
    return 'amount' in reading && reading.amount === amount ? money : format.typedAmount(amount);
  }

  const { input, error } = useTypedNumber(
    { placeholder: write(0), ...props },
    {
      write: (amount) => write(signed(amount)),
      read(text) {
        const reading = readAmount(text, format.decimalMark);
        if ('problem' in reading) return reading.problem;
        return isInWholeCoins(reading.amount, currency) ? signed(reading.amount) : 'Enter a whole amount';
      },
    },
  );
  if (!hero) {
    return (
      <WithError error={error}>
        <InputRow label={props.label} inputMode="decimal" {...input} />
      </WithError>
    );
  }

  const text = input.value || (input.placeholder ?? '');
  const fontSize = text.length > 9 ? 30 : 46;
  // A separator is about half as wide as a digit.
  const width = ((text.length + text.replace(/[.,\s]/g, '').length) * 0.32 + 0.1) * fontSize;
  return (
    <Stack align="center" gap={0} style={styles.hero}>
      <Text variant="caption">{props.label}</Text>
      <Inline gap={2}>
        <Text variant="hero" allowFontScaling={false} style={{ fontSize }}>
          {format.currencySymbol}
        </Text>
        <Input
          aria-label={props.label}
          inputMode="decimal"
          allowFontScaling={false}
          style={[textStyles.hero, styles.heroInput, { fontSize, width }]}
          {...input}
        />
      </Inline>
      <WithError error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: 8 },
  heroInput: { flexGrow: 0, flexBasis: 'auto', minWidth: 44 },
});
