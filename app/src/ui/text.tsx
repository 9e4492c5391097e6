import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inkOf } from './style-for';
import { type Color, useTheme } from './theme';

export const textStyles = StyleSheet.create({
  hero: { fontSize: 34, fontWeight: '700', letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.6 },
  figure: { fontSize: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 17, fontWeight: '700' },
  amount: { fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15 },
  caption: { fontSize: 13 },
  label: { fontSize: 12, fontWeight: '600' },
});

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export type TextVariant = keyof typeof textStyles;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: Props): ReactNode {
  const ink = inkOf(useTheme()[color ?? (variant === 'caption' ? 'muted' : 'ink')]);
  // What is large already grows less, as in the system's own styles.
  const growth = variant === 'hero' || variant === 'title' ? 1.3 : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      style={[textStyles[variant], styles.wrapping, ink, align && styles[align], style]}
      {...props}
    />
  );
}
