import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from './buttons';
import { type Glyph, Icon, IconTile } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import type { Tone } from './theme';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  /** An amount, a badge or a button. It drops below the title when the two do not fit side by side. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?(): void;
}

/** One line of a list. Children go under the subtitle. */
export function Row({ title, subtitle, icon, tone, trailing, chevron, onPress, children }: Props): ReactNode {
  const content = (
    <Inline gap={12} style={styles.row}>
      {icon && <IconTile glyph={icon} tone={tone} />}
      <Inline grow wrap gap={6}>
        <Stack gap={2} style={styles.main}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
        </Stack>
        {trailing ? (
          <Stack gap={4} align="flex-end" style={styles.trailing}>
            {trailing}
          </Stack>
        ) : null}
      </Inline>
      {chevron && <Icon glyph={ChevronRight} size={18} />}
    </Inline>
  );
  return onPress ? <Tappable onPress={() => onPress()}>{content}</Tappable> : content;
}

/** A label with its value, which can open something. */
export function ValueRow({ label, value, onPress }: { label: string; value: string; onPress?(): void }): ReactNode {
  const content = (
    <Inline style={styles.row}>
      <Inline grow wrap>
        <Text>{label}</Text>
        <Text color="muted" align="right" style={styles.trailing}>
          {value}
        </Text>
      </Inline>
      {onPress && <Icon glyph={ChevronRight} size={18} />}
    </Inline>
  );
  return onPress ? (
    <Tappable aria-label={`${label}: ${value}`} onPress={() => onPress()}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 10 },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  trailing: { marginLeft: 'auto' },
});
