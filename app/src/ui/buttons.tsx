import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { type Glyph, Icon } from './icon';
import { edgeOf, fillOf } from './style-for';
import { Text } from './text';
import { type Color, size, useTheme } from './theme';

type TappableProps = PressableProps & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** Anything that can be tapped. It dims while pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'secondary' | 'neutral' | 'danger';
  /** A pill that fits inside a card. */
  small?: boolean;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
}

const tones = { secondary: 'accent', neutral: 'muted', danger: 'danger' } as const;

export function Button({ label, onPress, kind = 'primary', small, icon, busy, disabled }: ButtonProps): ReactNode {
  const theme = useTheme();
  const color: Color = kind === 'primary' ? 'card' : kind === 'neutral' ? 'ink' : tones[kind];
  const backgroundColor = kind === 'primary' ? theme.accent : theme.tint[tones[kind]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, small && styles.pill, fillOf(backgroundColor)]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={18} />
      )}
      <Text variant={small ? 'strong' : 'heading'} color={color} align="center" style={styles.semibold}>
        {label}
      </Text>
    </Tappable>
  );
}

/** `hint` tells apart several buttons with the same label. */
export function TextButton({
  label,
  onPress,
  hint,
  color = 'accent',
}: Action & { hint?: string; color?: Color }): ReactNode {
  return (
    <Tappable aria-label={hint ? `${label} ${hint}` : undefined} onPress={() => onPress()} style={styles.centered}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
}: Action & { icon: Glyph; disabled?: boolean }): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.centered}>
      <Icon glyph={icon} color="ink" size={22} />
    </Tappable>
  );
}

export function AddButton({ label, onPress }: Action): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.centered, styles.round, fillOf(useTheme().accent)]}
    >
      <Icon glyph={Plus} color="card" size={22} />
    </Tappable>
  );
}

interface ChipProps extends Action {
  icon?: Glyph;
  trailingIcon?: Glyph;
  iconOnly?: boolean;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  iconOnly,
  selected = false,
  role = 'button',
}: ChipProps): ReactNode {
  const theme = useTheme();
  const color = selected ? 'accent' : 'ink';
  const look = selected ? [fillOf(theme.tint.accent), edgeOf(theme.accent)] : [fillOf(theme.card), edgeOf(theme.line)];
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, look]}
    >
      {icon && <Icon glyph={icon} color={color} size={16} />}
      {!iconOnly && (
        <Text color={color} numberOfLines={1} style={styles.chipText}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon glyph={trailingIcon} color={color} size={14} />}
    </Tappable>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
  centered: { alignItems: 'center' },
  round: { borderRadius: size.touch / 2 },
  button: { ...row, gap: 8, minHeight: 52, borderRadius: 14, paddingHorizontal: size.margin, paddingVertical: 8 },
  pill: { minHeight: size.touch, borderRadius: size.touch / 2 },
  semibold: { fontWeight: '600' },
  chip: { ...row, gap: 6, paddingHorizontal: 13, borderRadius: size.touch / 2, borderWidth: 1 },
  chipText: { fontSize: 14, fontWeight: '500' },
});
