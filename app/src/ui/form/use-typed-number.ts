import { useRef, useState } from 'react';
import { type FieldError, type FieldValues, useController } from 'react-hook-form';
import { useFormat } from '../format';
import type { InputProps } from '../input';
import type { FieldProps } from './field';

export interface NumberProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value of an empty field. Without it, the field must be filled. */
  whenEmpty?: 0 | null;
  placeholder?: string;
  autoFocus?: boolean;
}

interface Notation {
  write(value: number): string;
  /** The number, or what is wrong with the text. */
  read(text: string): number | string;
}

function isOneKeyApart(a: string, b: string): boolean {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  return [...long].some((_, at) => long.slice(0, at) + long.slice(at + 1) === short);
}

/** The form holds the number, while the field keeps the text just as it was typed. */
export function useTypedNumber<Values extends FieldValues>(
  { control, name, whenEmpty, placeholder, autoFocus }: NumberProps<Values>,
  notation: Notation,
): { input: InputProps & { value: string }; error: FieldError | undefined } {
  const read = (text: string): number | string | null =>
    text.trim() || whenEmpty === undefined ? notation.read(text) : whenEmpty;
  const problem = useRef<string>(undefined);
  const validate = (value: number | null): string | true => {
    if (Number.isNaN(value)) return problem.current ?? true;
    return value === null && whenEmpty === undefined ? String(read('')) : true;
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const { groupMark } = useFormat();
  const isAsTyped = typed !== undefined && Object.is(typed.value, field.value);
  const isEmpty = field.value === null || field.value === whenEmpty || Number.isNaN(field.value);
  const shown = isAsTyped ? typed.text : isEmpty ? '' : notation.write(field.value);

  function onChangeText(changed: string): void {
    // The separators that we wrote go with the first key, or deleting a digit would leave `29,09`.
    const hasOurSeparators = !isAsTyped && shown.includes(groupMark) && isOneKeyApart(shown, changed);
    const text = hasOurSeparators ? changed.replaceAll(groupMark, '') : changed;
    const reading = read(text);
    const value = typeof reading === 'string' ? Number.NaN : reading;
    problem.current = typeof reading === 'string' ? reading : undefined;
    setTyped({ text, value });
    field.onChange(value);
  }

  // Once the host moves on, the field shows how it understood them.
  const onBlur = (): void => setTyped((last) => (Number.isNaN(last?.value) ? last : undefined));
  return {
    input: { ref: field.ref, value: shown, onChangeText, onBlur, placeholder, autoFocus },
    error: fieldState.error,
  };
}
