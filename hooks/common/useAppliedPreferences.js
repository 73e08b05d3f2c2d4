import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { i18n } from '../../localization/i18n';
import { preparePage } from '../../services/page.service';
import { usePreferences } from './usePreferences';

export function useAppliedPreferences() {
  const { appearance, language } = usePreferences();
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
    preparePage({ language, isDark });
  }, [language, isDark]);
  return { isDark };
}
