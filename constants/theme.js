// The design tokens. LOOK.md says how they are used.

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, section: 24, page: 32 };

export const CORNER = { chip: 8, tile: 12, field: 16, panel: 20, sheet: 24, round: 999 };

export const SIZE = {
  touch: 44,
  row: 60,
  field: 56,
  cramped: 280,
  column: 640,
  table: 1200,
  desk: 960,
};

const type = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight });

export const TYPE = {
  timer: type(44, 52, '700'),
  display: type(28, 34, '700'),
  title: type(22, 28, '700'),
  heading: type(17, 22, '600'),
  label: type(15, 20, '600'),
  body: type(15, 21, '400'),
  detail: type(13, 18, '500'),
  small: type(12, 16, '500'),
  tiny: type(11, 14, '500'),
};

const tone = (fill, border, ink) => ({ fill, border, ink });

export const LIGHT = {
  dark: false,
  colors: {
    page: '#F4F5F7',
    panel: '#FFFFFF',
    line: '#EBECF0',
    text: '#110E11',
    secondary: '#55555F',
    muted: '#6B6B76',
    scrim: 'rgba(0, 0, 0, 0.55)',
  },
  tones: {
    accent: tone('#FDEBF4', '#F8C6DF', '#B5176B'),
    success: tone('#E9F7EE', '#B7E4C7', '#0A7C3E'),
    warning: tone('#FFF4E5', '#FDE4B0', '#9A5B00'),
    error: tone('#FDECEC', '#FECDD3', '#B00E0E'),
    info: tone('#EAF2FE', '#CADBFF', '#1B4FA8'),
    neutral: tone('#F1F2F5', '#EBECF0', '#55555F'),
    morning: tone('#FFEDBF', '#F7C85C', '#7A4700'),
    evening: tone('#DAE9FF', '#9CC0FA', '#17459A'),
    night: tone('#EADFFD', '#C4A9F5', '#5A2BAD'),
    leave: tone('#E3E4E9', '#C6C8D1', '#484851'),
  },
  shadows: { panel: '0 4px 12px rgba(17, 14, 17, 0.06)', bar: '0 -3px 12px rgba(17, 14, 17, 0.1)' },
};

export const DARK = {
  dark: true,
  colors: {
    page: '#0B0B0D',
    panel: '#1B1B1F',
    line: '#2A2A30',
    text: '#F5F5F7',
    secondary: '#B4B4BE',
    muted: '#9696A2',
    scrim: 'rgba(0, 0, 0, 0.55)',
  },
  tones: {
    accent: tone('#3A1429', '#5A2040', '#FF93C7'),
    success: tone('#12301F', '#1D4A30', '#5FD98D'),
    warning: tone('#33240D', '#4A3612', '#EFB35C'),
    error: tone('#361618', '#4E2226', '#F58A8A'),
    info: tone('#132039', '#1E3260', '#8CB4F5'),
    neutral: tone('#26262B', '#2A2A30', '#B4B4BE'),
    morning: tone('#3F2D09', '#6E5012', '#FBCB6A'),
    evening: tone('#14284D', '#254788', '#A3C5FB'),
    night: tone('#2C1D4D', '#4D3487', '#CBB2FA'),
    leave: tone('#303037', '#484852', '#C9C9D2'),
  },
  shadows: {},
};
