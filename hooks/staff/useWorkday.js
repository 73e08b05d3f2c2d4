import { datesOfMonth, monthOf, plusDays, weekOf } from '@tallydoor/functions/domain/calendar';
import { isWhollyCovered } from '@tallydoor/functions/domain/hours/leaveCover';
import { contains, isOpen } from '@tallydoor/functions/domain/spans';
import { sumBy } from 'es-toolkit';
import { useEffect } from 'react';
import { prepareQrDecoder } from '../../services/camera.service';
import { mapLive } from '../../utils/live';
import { planOn } from '../../utils/planWords';
import { useMembership, useNow, useTimesheet, useToday } from '../common';

export function useWorkday() {
  const { me } = useMembership();
  const now = useNow();
  const today = useToday();
  const timesheet = useTimesheet(me.id, plusDays(today, -7), plusDays(today, 21));
  useEffect(prepareQrDecoder, []);

  return mapLive(timesheet, ({ sessions, shifts, leave, days }) => {
    const open = sessions.find(isOpen);
    // After midnight, a night's work still belongs to the date on which it began.
    const { date = today } = open ?? shifts.find((shift) => contains(shift, now)) ?? {};
    const workedOn = (dates) => sumBy(dates, (one) => days[one]?.worked ?? 0);
    return {
      open,
      plan: planOn({ shifts, leave }, date),
      next: shifts.find((shift) => shift.start > now && !isWhollyCovered(shift, leave)),
      sessions: sessions.filter((session) => session.date === date),
      worked: {
        day: workedOn([date]),
        week: workedOn(weekOf(date)),
        month: workedOn(datesOfMonth(monthOf(date))),
      },
    };
  });
}
