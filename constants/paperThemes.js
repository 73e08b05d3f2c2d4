// Importing MD3DarkTheme would bundle all of Paper, with an icon font that we do not use.
import { DefaultTheme as base } from 'react-native-paper';
import { DARK, LIGHT, TYPE } from './theme';

const feed = (look) => ({
  ...base,
  dark: look.dark,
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

export const PAPER_THEMES = { light: feed(LIGHT), dark: feed(DARK) };
