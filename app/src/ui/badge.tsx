import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Inline } from './layout';
import { fillOf } from './style-for';
import { Text } from './text';
import { type Tone, useTheme } from './theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const pill = [styles.badge, fillOf(useTheme().tint[tone])];
  const text = (
    <Text variant="label" color={tone} style={!icon && pill}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <Inline gap={4} style={pill}>
      <Icon glyph={icon} color={tone} size={13} />
      {text}
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 12, overflow: 'hidden', paddingHorizontal: 9, paddingVertical: 3.5 },
});
