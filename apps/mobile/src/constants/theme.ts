import type { TextStyle } from 'react-native';

const darkColors = {
  page: '#0D1117',
  card: '#161B22',
  raised: '#21262D',
  control: '#30363D',
  border: '#30363D',
  strongBorder: '#6E7681',
  track: '#30363D',
  scrim: '#00000080',
  text: '#F0F6FC',
  secondary: '#B1BAC4',
  tertiary: '#9AA4AF',
  /** Text and icons on a fill of any accent, status or nutrient color. */
  onFill: '#0D1117',
  accent: '#64B5F6',
  protein: '#64B5F6',
  carbs: '#81C784',
  fat: '#FFB74D',
  sugar: '#F0A3C4',
  fiber: '#B9A7F2',
  water: '#5BA4D9',
  success: '#3FB950',
  warning: '#D29922',
  error: '#FF7B72',
  premium: '#C9953C',
  bandLow: '#E07A5F',
  bandNear: '#D4A574',
  bandOnTarget: '#7DB87E',
  bandHigh: '#C97B6B',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  page: '#FFFFFF',
  card: '#F6F8FA',
  raised: '#FFFFFF',
  control: '#EDEFF2',
  border: '#D0D7DE',
  strongBorder: '#8C959F',
  track: '#E5E7EB',
  scrim: '#00000080',
  text: '#1F2328',
  secondary: '#57606A',
  tertiary: '#626A73',
  onFill: '#FFFFFF',
  accent: '#1F5BDD',
  protein: '#1F5BDD',
  carbs: '#166534',
  fat: '#92400E',
  sugar: '#A3245F',
  fiber: '#6340BF',
  water: '#17679F',
  success: '#166534',
  warning: '#854D0E',
  error: '#B91C1C',
  premium: '#7F5D22',
  bandLow: '#A14D38',
  bandNear: '#7D6540',
  bandOnTarget: '#357A48',
  bandHigh: '#9B5548',
};

/** Text needs the dark `lightColors` for contrast, but rings, bars and charts do not. */
const lightFills: Partial<Colors> = {
  accent: '#3B82F6',
  protein: '#3B82F6',
  carbs: '#22B45A',
  fat: '#F59E0B',
  sugar: '#EC4899',
  fiber: '#8B5CF6',
  water: '#0EA5E9',
  success: '#22B45A',
  warning: '#F59E0B',
  error: '#EF4444',
  premium: '#D9A032',
  bandLow: '#E07A5F',
  bandNear: '#DDA15E',
  bandOnTarget: '#4DB363',
  bandHigh: '#D9705C',
};

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
  /** Each color as a translucent background for text of the same color. */
  tints: Colors;
  /** Each color for rings, bars and chart marks, which carry no text. */
  fills: Colors;
}

function createTheme(
  name: Theme['name'],
  colors: Colors,
  tintAlpha: string,
  fills?: Partial<Colors>,
): Theme {
  const tintEntries = Object.entries(colors).map(([key, color]) => [
    key,
    color.slice(0, 7) + tintAlpha,
  ]);
  return {
    name,
    colors,
    fills: { ...colors, ...fills },
    tints: Object.fromEntries(tintEntries) as Colors,
  };
}

export const themes = {
  dark: createTheme('dark', darkColors, '26'),
  light: createTheme('light', lightColors, '1A', lightFills),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { tag: 4, control: 8, card: 12, panel: 16, hero: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  metric: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.4 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
