import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Input } from './input';
import { Inline } from './layout';
import { edgeOf, fillOf } from './style-for';
import { useTheme } from './theme';

const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Whether texts hold every word of a query, ignoring case and accents. */
export function matcherFor(query: string): (...texts: (string | null | undefined)[]) => boolean {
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
