import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../localization/i18n';
import { createFormats } from '../../utils/formats';
import { useMembership } from './useMembership';

const formatsFor = memoize(
  (settings) => createFormats({ ...settings, t: i18n.getFixedT(settings.language) }),
  { getCacheKey: JSON.stringify },
);

/** `t` for a text, `options` for a group of them as choices, `format` for dates and amounts. */
export function useWords() {
  const { t } = useTranslation();
  const { language } = i18n;
  const { company: { timezone, currency } = {}, branchName } = useMembership() ?? {};
  const format = { ...formatsFor({ language, timezone, currency }), branch: branchName };
  const options = (key) =>
    Object.entries(t(key, { returnObjects: true })).map(([value, label]) => ({ value, label }));
  return { t, options, language, format };
}
