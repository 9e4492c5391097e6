import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { Rows } from '../layout';
import { List } from '../list';
import { Row } from '../row';
import { LONG_LIST, useSearch } from '../search';
import { Sheet, type SheetProps } from '../sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Goes above the options, such as a button that adds one. It gets what was searched for. */
  extra?(query: string, choose: (value: Value) => void): ReactNode;
}

export function OptionSheet<Value>({ options, value, onChange, extra, ...sheet }: OptionSheetProps<Value>): ReactNode {
  const { query, matches, box, noMatch } = useSearch(undefined, options.length, extra ? 0 : LONG_LIST);

  function choose(chosen: Value): void {
    sheet.onClose();
    onChange(chosen);
  }

  const keyOf = (option: Option<Value>): string => String(option.value);
  const renderOption = (option: Option<Value>): ReactNode => (
    <Row
      key={keyOf(option)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.detail}
      trailing={option.value === value && <Icon glyph={Check} color="accent" />}
      onPress={() => choose(option.value)}
    />
  );

  if (!box) {
    return (
      <Sheet {...sheet}>
        <Rows>{options.map(renderOption)}</Rows>
      </Sheet>
    );
  }
  return (
    <Sheet tall {...sheet}>
      {box}
      {extra?.(query, choose)}
      <List
        sections={[{ items: query ? options.filter(({ label, detail }) => matches(label, detail)) : options }]}
        inSight={12}
        keyOf={keyOf}
        renderItem={renderOption}
        empty={!extra && noMatch}
      />
    </Sheet>
  );
}
