import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Input } from './input';
import { Inline } from './layout';
import { EmptyState } from './notice';
import { edgeOf, fillOf } from './style-for';
import { useTheme } from './theme';

/** From this many rows on, a list needs more than scrolling. */
export const LONG_LIST = 9;

export type Matcher = (...texts: (string | null | undefined)[]) => boolean;

export interface ListSearch {
  /** It follows a moment behind the box, so a long list never holds up typing. */
  query: string;
  matches: Matcher;
  /** Absent while the list is short. */
  box: ReactNode;
  /** What stands in an empty list during a search. Absent otherwise. */
  noMatch: ReactNode;
}

/** Searches a list of `count` `things`, which gets its box once it is `from` rows long. */
export function useSearch(things: string | undefined, count: number, from = LONG_LIST): ListSearch {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const matches = useMemo(() => matcherFor(query), [query]);
  const [label, title] = things ? [`Search ${things}`, `No ${things} match`] : ['Search', 'Nothing matches'];
  return {
    query,
    matches,
    box: count >= from || typed ? <SearchBox label={label} value={typed} onChange={setTyped} /> : undefined,
    noMatch: query ? <EmptyState icon={SearchX} title={title} text="Try fewer words, or other ones." /> : undefined,
  };
}

const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Whether texts hold every word of a query, ignoring case and accents. */
export function matcherFor(query: string): Matcher {
  const words = plain(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const all = plain(texts.join(' '));
    return words.every((word) => all.includes(word));
  };
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: {
  label: string;
  value: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}): ReactNode {
  const theme = useTheme();
  return (
    <Inline style={[styles.box, fillOf(theme.card), edgeOf(theme.line)]}>
      <Icon glyph={Search} size={16} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ box: { borderRadius: 22, borderWidth: 1, paddingHorizontal: 14 } });
