import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { Tappable } from './buttons';
import { edgeOf, fillOf } from './style-for';
import { Text } from './text';
import { size, useTheme } from './theme';

interface Props<Option extends string> {
  options: readonly Option[];
  value: Option;
  onChange(value: NoInfer<Option>): void;
}

/** Switches between views of one screen. The options are their own labels. */
export function Segmented<Option extends string>({ options, value, onChange }: Props<Option>): ReactNode {
  const theme = useTheme();
  const track = useRef<ScrollView>(null);
  const segments = useRef<Record<string, View | null>>({});
  const trackWidth = useWindowDimensions().width - 2 * size.margin;
  // Where not all fit, the chosen one moves to the middle, which also shows its neighbours.
  const center = useCallback(() => {
    segments.current[value]?.measure((x, _y, width) =>
      track.current?.scrollTo({ x: Math.max(0, x + (width - trackWidth) / 2), animated: false }),
    );
  }, [value, trackWidth]);
  useEffect(center, [center]);
  return (
    <ScrollView
      ref={track}
      horizontal
      onContentSizeChange={center}
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.track, fillOf(theme.line)]}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => (
        <Tappable
          key={option}
          ref={(segment) => {
            segments.current[option] = segment;
          }}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, edgeOf(theme.line), option === value && fillOf(theme.card)]}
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: 12 },
  segments: { flexGrow: 1 },
  segment: { flexGrow: 1, alignItems: 'center', borderWidth: 3, borderRadius: 12, paddingHorizontal: 4 },
  roomyText: { fontSize: 13 },
});
