import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from './buttons';
import { Inline } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

interface Props<Option extends string> {
  options: readonly Option[];
  value: Option;
  onChange(value: NoInfer<Option>): void;
}

/** Switches between views of one screen. The options are their own labels. */
export function Segmented<Option extends string>({ options, value, onChange }: Props<Option>): ReactNode {
  const theme = useTheme();
  return (
    <Inline role="tablist" gap={0} wrap style={[styles.track, { backgroundColor: theme.line }]}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, { borderColor: theme.line }, option === value && { backgroundColor: theme.card }]}
        >
          <Text
            variant="label"
            color={option === value ? 'ink' : 'muted'}
            style={options.length < 5 && styles.roomyText}
          >
            {option}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 12 },
  segment: { flexGrow: 1, alignItems: 'center', borderWidth: 3, borderRadius: 12, paddingHorizontal: 4 },
  roomyText: { fontSize: 13 },
});
