import { rawTimeZones } from '@vvo/tzdb';
import currencies from 'currency-codes';
import { uniqBy } from 'es-toolkit';

const labelOf = (zone) => zone.replaceAll('_', ' ');

/** `current` may be a name that the list knows only as an alias, such as Asia/Calcutta. */
export const timeZoneOptions = (current) =>
  uniqBy(
    [
      ...rawTimeZones.map(({ name, countryName, mainCities }) => ({
        value: name,
        label: labelOf(name),
        detail: [countryName, ...mainCities].filter(Boolean).join(', '),
      })),
      ...(current ? [{ value: current, label: labelOf(current) }] : []),
    ],
    (option) => option.value,
  );

export const CURRENCY_OPTIONS = currencies.data.map(({ code, currency }) => ({
  value: code,
  label: code,
  detail: currency,
}));
