export const colors = {
  page: '#0a0e17',
  panel: '#1e1e1e',
  transport: '#222222',
  row: '#2a2a2a',
  control: '#383838',
  border: '#333333',
  strongBorder: '#444444',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#ffffff',
  secondaryText: 'rgba(255, 255, 255, 0.7)',
  hintText: 'rgba(255, 255, 255, 0.58)',

  violet: '#6200ee',
  violetText: '#bb86fc',
  violetTile: '#3a2a4a',
  onVioletTile: '#d4b2ff',
  orchid: '#ba55d3',
  teal: '#03dac6',
  gold: '#ffd700',
  danger: '#cf6679',
  dangerText: '#f2919f',
};

/** The mixer's colour for each family of sounds. */
export const familyColors = { keys: '#50e3c2', guitar: '#f5a623', bass: '#d466ec', kit: '#7ed321' };

/** The chart on the dark page and on light paper. */
export const chartInks = {
  dark: {
    ground: colors.page,
    ink: colors.text,
    faintInk: '#b8bcc4',
    note: colors.gold,
    section: colors.gold,
    onSection: colors.page,
    loop: '#22094f',
    sounding: colors.teal,
    onSounding: colors.page,
  },
  paper: {
    ground: '#fbf7ec',
    ink: '#14120e',
    faintInk: '#55504a',
    note: '#8a2a12',
    section: '#14120e',
    onSection: '#fbf7ec',
    loop: '#e4d5fb',
    sounding: colors.teal,
    onSounding: '#14120e',
  },
};

/** A six-digit hex colour at an opacity from 0 to 1. */
export const tint = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { listRow: 8, row: 14, card: 16, group: 20, round: 999 };

export const textStyles = {
  title: { fontSize: 28, fontWeight: 'bold', color: colors.gold },
  heading: { fontSize: 20, fontWeight: 'bold', color: colors.text },
  subheading: { fontSize: 18, fontWeight: 'bold', color: colors.text },
  strong: { fontSize: 16, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, color: colors.text },
  secondary: { fontSize: 14, color: colors.secondaryText },
  small: { fontSize: 12, color: colors.secondaryText },
  error: { fontSize: 14, color: colors.dangerText },
};

export const TOUCH_TARGET = 44;
export const TABLET_WIDTH = 768;
export const READING_WIDTH = 760;
