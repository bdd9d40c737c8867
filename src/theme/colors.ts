export const LIGHT_COLORS = {
  background: '#F7F3ED',
  card: '#FDFCFA',
  tint: '#F3EAE6',
  mediaBackdrop: '#EDE4DF',
  portraitBackdrop: '#EDD9CF',
  /** Laid over stills and videos, which are cream in both themes. */
  mediaScrim: 'transparent',
  sheetScrim: 'rgba(45, 41, 38, 0.45)',
  text: '#2D2926',
  textSecondary: '#69625F',
  primary: '#4A3048',
  onPrimary: '#FDFCFA',
  accent: '#87555E',
  positive: '#4C6A4F',
  positiveTint: '#E4EDE1',
  danger: '#8D4958',
  outline: '#8F8078',
  divider: '#E5DDD6',
  decorRose: '#B8898E',
  decorSage: '#8FA68E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#1C171B',
  card: '#272026',
  tint: '#352A33',
  mediaBackdrop: '#302630',
  portraitBackdrop: '#EDD9CF',
  mediaScrim: 'rgba(96, 48, 44, 0.12)',
  sheetScrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F3ECE7',
  textSecondary: '#B9ADAE',
  primary: '#E3C2D3',
  onPrimary: '#2B1B29',
  accent: '#DDAEB3',
  positive: '#A9C4A8',
  positiveTint: '#2A352B',
  danger: '#EDA3AE',
  outline: '#8B7C86',
  divider: '#3D333B',
  decorRose: '#B8898E',
  decorSage: '#8FA68E',
};
