export const PALETTES = {
  light: {
    background: '#F6F4EF',
    surface: '#FFFFFF',
    text: '#1F2328',
    secondaryText: '#5F6670',
    border: '#E0DCD3',
    accent: '#2B5C8A',
    accentSurface: '#E3ECF4',
    danger: '#B3261E',
  },
  dark: {
    background: '#14171A',
    surface: '#1F2327',
    text: '#ECEDEE',
    secondaryText: '#A0A7B0',
    border: '#33383E',
    accent: '#8DB8E2',
    accentSurface: '#22303E',
    danger: '#F2A19B',
  },
};

export const TEXT_VARIANTS = {
  largeTitle: {fontSize: 28, fontWeight: '700'},
  title: {fontSize: 20, fontWeight: '600'},
  headline: {fontSize: 17, fontWeight: '600'},
  body: {fontSize: 17},
  secondary: {fontSize: 15, lineHeight: 21},
  caption: {fontSize: 13, lineHeight: 18},
  tabLabel: {fontSize: 10, fontWeight: '500'},
};

export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_MARGIN = 16;
export const CORNER_RADIUS = 12;
export const MAX_COLUMN_WIDTH = 640;
