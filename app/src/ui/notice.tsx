import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Tappable } from './buttons';
import { type Glyph, Icon, IconTile } from './icon';
import { Card, Inline, Stack } from './layout';
import { fillOf } from './style-for';
import { Text } from './text';
import { size, type Tone, useTheme } from './theme';

export function Notice({
  tone,
  icon = TriangleAlert,
  onPress,
  children,
}: PropsWithChildren<{ tone: Tone; icon?: Glyph; onPress?(): void }>): ReactNode {
  const content = (
    <Inline
      gap={12}
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      style={[styles.notice, fillOf(useTheme().tint[tone])]}
    >
      <Icon glyph={icon} color={tone} />
      <Stack grow>
        <Text variant={onPress ? 'strong' : 'body'} color={tone}>
          {children}
        </Text>
      </Stack>
      {onPress && <Icon glyph={ChevronRight} color={tone} size={18} />}
    </Inline>
  );
  return onPress ? <Tappable onPress={() => onPress()}>{content}</Tappable> : content;
}

/** What stands in an empty list. The children are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<{ icon: Glyph; title: string; text: string }>): ReactNode {
  return (
    <Card>
      <Stack align="center" gap={8} style={styles.roomy}>
        <IconTile glyph={icon} tone="accent" side={56} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {text}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

/** Long work, and what it is doing now. */
export function Working({ text }: { text: string }): ReactNode {
  return (
    <Stack align="center" role="status" aria-live="polite" style={styles.roomy}>
      <ActivityIndicator aria-hidden size="large" color={useTheme().accent} />
      <Text color="muted" align="center">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: size.radius, paddingHorizontal: size.margin, paddingVertical: 13 },
  roomy: { paddingVertical: size.margin },
});
