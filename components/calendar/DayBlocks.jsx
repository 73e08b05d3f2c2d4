import { isHourly, isWhollyCovered } from '@tallydoor/functions/domain/hours/leaveCover';
import { useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { planOn, shiftName } from '../../utils/planWords';
import { PlanBlock } from '../shifts/PlanBlock';

/** A date's leave and shifts. A shift that leave covers turns grey. */
export function DayBlocks({ timesheet, date, size, onOpen }) {
  const words = useWords();
  const { t, format } = words;
  const { shifts, leave } = planOn(timesheet, date);
  const narrow = size !== 'wide';
  const times = (span) =>
    size === 'tiny' ? format.span(span).replace('–', '\n') : format.span(span);

  return [
    ...leave.map((entry) => (
      <PlanBlock
        key={entry.id}
        type="leave"
        narrow={narrow}
        title={size === 'tiny' ? t('screens.Leave') : entry.type_name}
        detail={!narrow && (isHourly(entry) ? format.span(entry) : t('common.statuses.leave'))}
        context={format.date(date)}
        onPress={() => onOpen({ date, leave: entry })}
      />
    )),
    ...shifts.map((shift) => (
      <PlanBlock
        key={shift.id}
        type={isWhollyCovered(shift, timesheet.leave) ? 'leave' : shift.type}
        narrow={narrow}
        title={times(shift)}
        detail={
          size !== 'tiny' &&
          dotted(shiftName(shift, words), !narrow && format.branch(shift.branch_id))
        }
        context={dotted(t(`shifts.types.${shift.type}`), format.date(date))}
        onPress={() => onOpen({ date, shift })}
      />
    )),
  ];
}
