import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { textStyles } from './text';
import { size, useTheme } from './theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function Input({ style, ...props }: InputProps): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      placeholderTextColor={theme.muted}
      cursorColor={theme.accent}
      style={[textStyles.body, styles.input, { color: theme.ink }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The caret shows the focus.
  input: { flex: 1, minWidth: 80, minHeight: size.touch, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
