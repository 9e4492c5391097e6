import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { type Tone, useTheme } from './theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Inline gap={4} style={[styles.badge, { backgroundColor: useTheme().tint[tone] }]}>
      {icon && <Icon glyph={icon} color={tone} size={13} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ badge: { borderRadius: 12, paddingHorizontal: 9, paddingVertical: 3.5 } });
