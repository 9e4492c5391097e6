import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../../ui/layout';
import { fillOf } from '../../ui/style-for';
import { Text } from '../../ui/text';
import { size, type Tone, useTheme } from '../../ui/theme';
import { TEXT_GROWTH } from './geometry';

const meanings: [Tone, string][] = [
  ['accent', 'On the road'],
  ['info', 'Booked'],
  ['muted', 'Blocked'],
  ['warning', 'Needs a car'],
];

export const Legend = memo(function Legend(): ReactNode {
  const theme = useTheme();
  return (
    <Inline aria-hidden wrap gap={0} style={styles.legend}>
      {meanings.map(([tone, meaning]) => (
        <Inline key={tone} gap={4} style={styles.entry}>
          <View style={[styles.dot, fillOf(theme[tone])]} />
          <Text variant="caption" maxFontSizeMultiplier={TEXT_GROWTH}>
            {meaning}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
});

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', paddingBottom: size.gap },
  entry: { paddingHorizontal: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
