import { usePreferences, useWords } from '../../hooks/common';
import { SegmentsField } from '../fields';

export function LanguageChoice() {
  const { t, options } = useWords();
  const { language, choose } = usePreferences();
  return (
    <SegmentsField
      label={t('profile.language')}
      options={options('profile.languages')}
      value={language}
      onChange={(value) => choose({ language: value })}
    />
  );
}
