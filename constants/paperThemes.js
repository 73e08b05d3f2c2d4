import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK, LIGHT, TYPE } from './theme';

const feed = (base, look) => ({
  ...base,
  look,
  fonts: { ...base.fonts, ...TYPE },
  colors: {
    ...base.colors,
    primary: look.tones.accent.ink,
    background: look.colors.page,
    surface: look.colors.panel,
    surfaceVariant: look.colors.line,
    onSurface: look.colors.text,
    outlineVariant: look.colors.line,
    error: look.tones.error.ink,
  },
});

export const PAPER_THEMES = { light: feed(MD3LightTheme, LIGHT), dark: feed(MD3DarkTheme, DARK) };
