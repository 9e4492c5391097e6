import { cached } from '@fleet/core/collections';
import { StyleSheet, type TextStyle } from 'react-native';
import { darkTheme, lightTheme } from './theme';

/**
 * One shared style for each of a few values, which is cheaper to apply than a new object on each render.
 * The `usual` ones are made at once, since a new one has a browser restyle the whole screen.
 */
export function styleFor<Value, Style extends TextStyle>(
  usual: Value[],
  create: (value: Value) => Style,
): (value: Value) => Style {
  const styleOf = cached((value: Value) => StyleSheet.create({ style: create(value) }).style);
  for (const value of usual) styleOf(value);
  return styleOf;
}

const colors = [lightTheme, darkTheme].flatMap(({ tint, ...rest }) => [...Object.values(tint), ...Object.values(rest)]);

export const inkOf = styleFor(colors, (color) => ({ color }));
export const fillOf = styleFor(colors, (backgroundColor) => ({ backgroundColor }));
export const edgeOf = styleFor(colors, (borderColor) => ({ borderColor }));
