import { createContext, useContext } from 'react';

export const lightTheme = {
  background: '#F4F6F4',
  card: '#FFFFFF',
  ink: '#101815',
  muted: '#5B6762',
  line: '#E3E8E5',
  faint: '#A9B2AE',
  accent: '#0B6B4F',
  warning: '#935600',
  info: '#2553C7',
  danger: '#B92F25',
  scrim: '#10181566',
  tint: { muted: '#E3E8E5', accent: '#E0F2EA', warning: '#FDF0D8', info: '#E4EBFC', danger: '#FCE6E3' },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  background: '#0D1210',
  card: '#18201D',
  ink: '#EDF2EF',
  muted: '#9AA8A1',
  line: '#28332F',
  faint: '#5F6B66',
  accent: '#4FD1A1',
  warning: '#F2B24C',
  info: '#8FB0FF',
  danger: '#FF8D82',
  scrim: '#000000B3',
  tint: { muted: '#28332F', accent: '#143529', warning: '#3A2B0E', info: '#1A2748', danger: '#40191A' },
};

/** A colour that has a tint to stand on. */
export type Tone = keyof Theme['tint'];
export type Color = Exclude<keyof Theme, 'tint'>;

export const size = { margin: 16, gap: 12, radius: 16, touch: 44, tile: 40 } as const;

export const ThemeContext = createContext(lightTheme);
export const useTheme = (): Theme => useContext(ThemeContext);
