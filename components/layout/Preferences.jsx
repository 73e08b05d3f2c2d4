import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { PAPER_THEMES } from '../../constants/paperThemes';
import { useAppliedPreferences } from '../../hooks/common';

export function Preferences({ children }) {
  const { isDark } = useAppliedPreferences();
  const [hasIcons, iconError] = useFonts(Ionicons.font);
  return (
    <ThemeProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {(hasIcons || iconError) && children}
    </ThemeProvider>
  );
}
