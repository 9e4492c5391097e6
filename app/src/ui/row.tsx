import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Dimensions, PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { Tappable } from './buttons';
import { type Glyph, Icon, IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './theme';

interface Props extends Pick<ViewProps, 'children' | 'role' | 'aria-checked'> {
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
export function Row({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  chevron,
  onPress,
  children,
  ...choice
}: Props): ReactNode {
  const main = (
    <View style={styles.main}>
      <Text variant="strong">{title}</Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      {children}
    </View>
  );
  const content = (
    <>
      {icon && <IconTile glyph={icon} tone={tone} />}
      {trailing ? (
        <View style={styles.sideBySide}>
          {main}
          <View style={styles.trailing}>{trailing}</View>
        </View>
      ) : (
        main
      )}
      {chevron && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...choice}>
        {content}
      </View>
    );
  return (
    <Tappable onPress={() => onPress()} style={styles.row} {...choice}>
      {content}
    </Tappable>
  );
}

interface ValueProps {
  label: string;
  value: string;
  /** The value only says that there is none yet, and is grey like an input's placeholder. */
  isUnset?: boolean;
  onPress?(): void;
}

/** A label with its value, which can open something. */
export function ValueRow({ label, value, isUnset, onPress }: ValueProps): ReactNode {
  const texts = (
    <View style={styles.sideBySide}>
      <Text>{label}</Text>
      <Text color={isUnset ? 'muted' : 'ink'} align="right" style={styles.trailing}>
        {value}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.row}>{texts}</View>;
  return (
    <Tappable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={[styles.row, styles.close]}>
      {texts}
      <Icon glyph={ChevronRight} size={18} />
    </Tappable>
  );
}

const LONG_WORD = Math.min(120 * PixelRatio.getFontScale(), Dimensions.get('window').width / 2);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  close: { gap: 8 },
  sideBySide: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  // The words keep most of the line, so that none of them has to break.
  main: { flexGrow: 1, flexShrink: 1, flexBasis: '58%', minWidth: LONG_WORD, maxWidth: '100%', gap: 2 },
  trailing: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: 4 },
});
