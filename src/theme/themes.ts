import {
  darkMapPalette,
  darkPalette,
  lightMapPalette,
  lightPalette,
  type MapPalette,
  type Palette,
} from './palettes';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  map: MapPalette;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; control: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightPalette,
    map: lightMapPalette,
    shadows: {
      card: '0 10px 24px rgba(5, 59, 43, 0.12)',
      floating: '0 6px 18px rgba(11, 28, 45, 0.24)',
      control: '0 1px 3px rgba(11, 28, 45, 0.16)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkPalette,
    map: darkMapPalette,
    shadows: {
      card: '0 10px 24px rgba(0, 0, 0, 0.28)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
      control: '0 1px 3px rgba(0, 0, 0, 0.4)',
    },
  },
};
