import { type ComponentType, memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { fillOf, styleFor } from './style-for';
import { type Color, size as sizes, type Tone, useTheme } from './theme';

/** One of Lucide's, imported from `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{ size?: number; color?: string; style?: StyleProp<ViewStyle> }>;

/** Lucide hides it from screen readers. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  color = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}): ReactNode {
  return <Drawing size={size} color={useTheme()[color]} style={styles.rigid} />;
});

const tileOf = styleFor([sizes.tile, 56], (side: number) => ({ width: side, height: side, borderRadius: side * 0.3 }));

export const IconTile = memo(function IconTile({
  glyph: Drawing,
  tone = 'muted',
  side = sizes.tile,
}: {
  glyph: Glyph;
  tone?: Tone;
  side?: number;
}): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.tile, tileOf(side), fillOf(theme.tint[tone])]}>
      <Drawing color={theme[tone]} size={side / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  rigid: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
