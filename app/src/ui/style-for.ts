import { StyleSheet, type TextStyle } from 'react-native';

/** One shared style for each of a few values, which is cheaper to apply than a new object on each render. */
export function styleFor<Value, Style extends TextStyle>(create: (value: Value) => Style): (value: Value) => Style {
  const styles = new Map<Value, Style>();
  return (value) => {
    if (!styles.has(value)) styles.set(value, StyleSheet.create({ style: create(value) }).style);
    return styles.get(value) as Style;
  };
}

export const fillOf = styleFor((backgroundColor: string) => ({ backgroundColor }));
export const edgeOf = styleFor((borderColor: string) => ({ borderColor }));
