import { useNavigation, useRoute } from '@react-navigation/native';
import { firstOfMonth, isDate, monthOf, plusMonths } from '@tallydoor/functions/domain/calendar';
import { useToday } from './useNow';

/** A choice that lives in the screen's address, so that a link or a reload keeps it. */
function useParam(name, isValid, fallback) {
  const navigation = useNavigation();
  const asked = useRoute().params?.[name];
  return {
    [name]: isValid(asked) ? asked : fallback,
    onChange: (value) => navigation.setParams({ [name]: value }),
  };
}

export const useMonth = (monthsAgo = 0) =>
  useParam(
    'month',
    (month) => isDate(firstOfMonth(month)),
    plusMonths(monthOf(useToday()), -monthsAgo),
  );

export const useDate = () => useParam('date', isDate, useToday());
