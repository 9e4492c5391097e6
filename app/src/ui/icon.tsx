import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, type Tone, useTheme } from './theme';

/** One of Lucide's, imported from `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{ size?: number; color?: string }>;

export function Icon({
  glyph: Drawing,
  color = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useTheme()[color]} />
    </View>
  );
}

export function IconTile({
  glyph: Drawing,
  tone = 'muted',
  side = 40,
}: {
  glyph: Glyph;
  tone?: Tone;
  side?: number;
}): ReactNode {
  const theme = useTheme();
  const look = { width: side, height: side, borderRadius: side * 0.3, backgroundColor: theme.tint[tone] };
  return (
    <View aria-hidden style={[styles.tile, look]}>
      <Drawing color={theme[tone]} size={side / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
