import { useNavigation, useRoute } from '@react-navigation/native';
import { firstOfMonth, isDate, monthOf } from '@tallydoor/functions/domain/calendar';
import { useToday } from './useNow';

/** The month that a screen shows. It lives in the screen's address. */
export function useMonth() {
  const navigation = useNavigation();
  const asked = useRoute().params?.month;
  const current = monthOf(useToday());
  return {
    month: isDate(firstOfMonth(asked)) ? asked : current,
    onChange: (month) => navigation.setParams({ month }),
  };
}
