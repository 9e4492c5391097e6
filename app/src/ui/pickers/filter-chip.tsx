import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Chip } from '../buttons';
import { type Option, OptionSheet } from './option-sheet';

interface Props<Value> {
  title?: string;
  /** Shown while the filter is off. */
  label: string;
  /** The option that turns it off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({
  label,
  title = label,
  anyLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        selected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
