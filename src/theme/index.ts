export { createThemedStyles } from './createThemedStyles';
export { radii, sizes, spacing } from './metrics';
export { MOTION_DURATION_MS, useReduceMotion, useTimingValue } from './motion';
export type { ColorName, MapPalette } from './palettes';
export { ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export {
  COMPACT_FONT_SCALE_LIMIT,
  fontFamilies,
  typography,
  type TextVariant,
} from './typography';
