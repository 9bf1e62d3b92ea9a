const sharedPalette = {
  brand: '#0A6A4B',
  controlBorder: '#7C8893',
  // The accent and inverse colours meet 4.5:1 only on the header and on `surfaceInverse`.
  accent: '#E2BF62',
  accentContainer: 'rgba(226, 191, 98, 0.1)',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#D3DEDC',
  inverseOverlay: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(8, 14, 26, 0.56)',
  cameraBackground: '#000000',
  plateBackground: '#FFFFFF',
  plateBand: '#1646A8',
  plateText: '#0B1C2D',
};

export const lightPalette = {
  ...sharedPalette,
  background: '#F4F7F5',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F0',
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#0F172A',
  border: '#E1E7E4',
  switchTrack: '#C3CAD0',
  text: '#0B1C2D',
  textSecondary: '#56636F',
  textDisabled: '#A5AEB6',
  primary: '#0A6A4B',
  onPrimary: '#FFFFFF',
  primaryMuted: '#2D7F65',
  primaryContainer: '#E5F3EC',
  warning: '#8A4B00',
  warningContainer: '#FFF2DC',
  error: '#C22B2B',
  errorContainer: '#FDECEC',
  headerGradientStart: '#053B2B',
  headerGradientEnd: '#0A6A4B',
  imageGradientStart: '#F7FAF8',
  imageGradientEnd: '#E2EAE6',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...sharedPalette,
  background: '#0B1220',
  surface: '#141D2D',
  surfaceMuted: '#1D283A',
  surfaceRaised: '#33425B',
  surfaceInverse: '#1B2740',
  border: '#263247',
  switchTrack: '#46546B',
  text: '#F5F8FA',
  textSecondary: '#A2AEBD',
  textDisabled: '#566277',
  primary: '#3DD6A0',
  onPrimary: '#04281C',
  primaryMuted: '#33A982',
  primaryContainer: '#11332D',
  warning: '#FFC46B',
  warningContainer: '#3A2C12',
  error: '#FF8A8A',
  errorContainer: '#3D1B20',
  headerGradientStart: '#04231B',
  headerGradientEnd: '#0A4A37',
  imageGradientStart: '#2A374D',
  imageGradientEnd: '#1A2436',
};

export const lightMapPalette = {
  land: '#EAF0EA',
  water: '#C5DFEE',
  park: '#D3E8D0',
  road: '#FFFFFF',
  label: '#56636F',
  boundary: '#C9D4CC',
};

export type MapPalette = typeof lightMapPalette;

export const darkMapPalette: MapPalette = {
  land: '#162031',
  water: '#0F2A43',
  park: '#13322A',
  road: '#27344A',
  label: '#A2AEBD',
  boundary: '#33425B',
};
