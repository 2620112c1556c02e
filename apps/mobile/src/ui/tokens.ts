export const LIGHT = {
  paper: '#FAF5EC',
  card: '#FFFDF9',
  wash: '#F0E7D8',
  line: '#E3D8C6',
  ink: '#2B211A',
  inkSoft: '#6B5C4E',
  accent: '#AD4519',
  onAccent: '#FFFFFF',
  accentWash: '#FAE9DA',
  danger: '#B3261E',
};
export type Colours = typeof LIGHT;
export type Colour = keyof Colours;

export const DARK: Colours = {
  paper: '#191512',
  card: '#25201B',
  wash: '#322B24',
  line: '#3E362E',
  ink: '#F4ECE0',
  inkSoft: '#B9AB9A',
  accent: '#F0965F',
  onAccent: '#2A1406',
  accentWash: '#40291A',
  danger: '#FF9C91',
};

/** Laid over photos and behind sheets, the same in both themes. */
export const SCRIM = 'rgba(18, 13, 9, 0.62)';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 14, card: 20, pill: 999 };
export const TOUCH = 44;
export const COLUMN_WIDTH = 520;
