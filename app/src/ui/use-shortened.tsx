import { type ReactNode, useState } from 'react';
import { TextButton } from './buttons';
import { useFormat } from './format';

const STEP = 50;

/** The start of a list that shares its screen with other things, and the button that shows more of it. */
export function useShortened<Item>(
  items: readonly Item[],
  atFirst: number,
  noun: string,
): { shown: Item[]; more: ReactNode } {
  const [count, setCount] = useState(atFirst);
  const hidden = items.length - count;
  const label = `${useFormat().count(hidden, `more ${noun}`)}…`;
  return {
    shown: items.slice(0, count),
    more: hidden > 0 && <TextButton label={label} onPress={() => setCount(count + STEP)} />,
  };
}
