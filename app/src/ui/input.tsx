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
  input: {
    // With `flex: 1`, a phone would ignore a caller's `flexBasis: 'auto'`.
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: 80,
    minHeight: size.touch,
    padding: 0,
    // The caret shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
