import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ComponentType, type ReactNode, useState } from 'react';
import { Chip } from '../../ui/buttons';

export interface Choice<Value> {
  value: Value;
  onChange(value: Value): void;
}

export interface OpenChoice<Value> extends Choice<Value> {
  onClose(): void;
}

/** Shows what is chosen, and opens the sheet that changes it. */
export function ChoiceChip<Value>({
  label,
  sheet: Options,
  ...choice
}: Choice<Value> & { label: string; sheet: ComponentType<OpenChoice<Value>> }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip label={label} trailingIcon={ChevronDown} onPress={() => setOpen(true)} />
      {isOpen && <Options {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
