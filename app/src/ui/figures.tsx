import type { Cents } from '@fleet/core/money/cents';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from './buttons';
import { useFormat } from './format';
import { Inline, Stack } from './layout';
import { fillOf, styleFor } from './style-for';
import { Text, type TextVariant } from './text';
import { type Color, useTheme } from './theme';

/** An amount. A loss is red as well as signed, unless `color` says otherwise. */
export function Money({
  amount,
  variant = 'amount',
  color,
}: {
  amount: Cents;
  variant?: TextVariant;
  color?: Color;
}): ReactNode {
  const text = useFormat().money(amount);
  return (
    <Text
      variant={variant}
      color={color ?? (amount < 0 ? 'danger' : 'ink')}
      style={variant === 'hero' && text.length > 11 && styles.longHero}
    >
      {text}
    </Text>
  );
}

interface FigureProps {
  label: string;
  /** Text, or an amount. */
  value: string | Cents;
  variant?: TextVariant;
  dot?: Color;
  onPress?(): void;
}

/** A value under its label, read out as one. */
export function Figure({ label, value, variant = 'amount', dot, onPress }: FigureProps): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const name = `${label}: ${typeof value === 'number' ? format.money(value) : value}`;
  const caption = <Text variant="caption">{label}</Text>;
  const content = (
    <>
      {dot ? (
        <Inline gap={5}>
          <View style={[styles.dot, fillOf(theme[dot])]} />
          {caption}
        </Inline>
      ) : (
        caption
      )}
      {typeof value === 'number' ? <Money amount={value} variant={variant} /> : <Text variant={variant}>{value}</Text>}
    </>
  );
  return onPress ? (
    <Tappable aria-label={name} onPress={() => onPress()} style={styles.figure}>
      {content}
    </Tappable>
  ) : (
    <Stack style={styles.figure} accessible role="group" aria-label={name}>
      {content}
    </Stack>
  );
}

const heightOf = styleFor([4, 6, 8], (height) => ({ height }));

/** Coloured lengths in proportion. It is a picture only: the figures always stand beside it. */
export function Meter({
  parts,
  outOf,
  height = 4,
  track = true,
}: {
  parts: { color: Color; value: number }[];
  outOf?: number;
  height?: number;
  track?: boolean;
}): ReactNode {
  const theme = useTheme();
  const shown = parts.filter(({ value }) => value > 0);
  const whole = outOf ?? shown.reduce((sum, { value }) => sum + value, 0);
  const showsTrack = track && (outOf !== undefined || shown.length === 0);
  return (
    <Inline aria-hidden gap={3} style={[styles.bar, heightOf(height), showsTrack && fillOf(theme.line)]}>
      {shown.map(({ color, value }) => (
        <View key={color} style={[styles.part, fillOf(theme[color]), { width: `${(100 * value) / whole}%` }]} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  longHero: { fontSize: 26 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  bar: { borderRadius: 4 },
  part: { flexShrink: 1, minWidth: 4, height: '100%', borderRadius: 4 },
  figure: { gap: 2 },
});
