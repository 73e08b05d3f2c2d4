import { datesOfMonth, firstOfMonth, monthOf, weekOf } from '@tallydoor/functions/domain/calendar';
import { useState } from 'react';
import { useDate, useSubject, useTimesheet } from '../common';

export function useCalendar() {
  const subject = useSubject();
  const { date, onChange } = useDate();
  const [unit, setUnit] = useState('week');
  const [openDate, setOpenDate] = useState(null);
  const dates = unit === 'week' ? weekOf(date) : datesOfMonth(monthOf(date));
  return {
    subject,
    dates,
    openDate,
    setOpenDate,
    unit: { value: unit, onChange: setUnit },
    weekPager: { date, onChange },
    monthPager: { month: monthOf(date), onChange: (month) => onChange(firstOfMonth(month)) },
    live: useTimesheet(subject.id, dates[0], dates.at(-1)),
  };
}
