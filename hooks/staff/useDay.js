import { monthOf } from '@tallydoor/functions/domain/calendar';
import { mapLive } from '../../utils/live';
import { planOn } from '../../utils/planWords';
import {
  useDate,
  useGo,
  useLive,
  useMembership,
  useSubject,
  useTimesheet,
  useWords,
} from '../common';

export function useDay() {
  const { company, me, sources } = useMembership();
  const subject = useSubject();
  const { date } = useDate();
  const live = mapLive(useTimesheet(subject.id, date), (timesheet) => ({
    day: timesheet.days[date] ?? {},
    plan: planOn(timesheet, date),
    sessions: timesheet.sessions.filter((session) => session.date === date),
  }));
  return {
    live,
    date,
    subject,
    isOwn: subject.id === me.id,
    isLocked: company.locked_months.includes(monthOf(date)),
    requests: useLive(sources.corrections(subject.id, date)).data ?? [],
  };
}

/** The buttons that mend someone's time: a manager changes it, and anyone else asks. */
export function useTimeFixes(member) {
  const { t } = useWords();
  const go = useGo();
  const [screen, texts] = useMembership().isManager
    ? ['SessionEdit', 'manager']
    : ['CorrectionNew', 'staff'];
  const button = (icon, verb, params) => ({
    icon,
    label: t(`corrections.${texts}.${verb}`),
    onPress: () => go.to(screen, { member, ...params }),
  });
  return {
    add: (date) => button('add', 'add', date && { date }),
    change: ({ id }) => button('create', 'change', { id }),
  };
}
