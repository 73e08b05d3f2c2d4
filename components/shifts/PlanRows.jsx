import { netMinutes } from '@tallydoor/functions/domain/hours/worked';
import { useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { breakWords, leaveWhen } from '../../utils/planWords';
import { planLook } from '../../utils/statusLooks';
import { Row } from '../common';

function ShiftRow({ shift }) {
  const words = useWords();
  const { t, format } = words;
  return (
    <Row
      {...planLook(shift.type)}
      title={format.span(shift)}
      detail={dotted(
        t(`shifts.types.${shift.type}`),
        shift.name,
        format.branch(shift.branch_id),
        breakWords(shift, words),
      )}
      value={format.duration(netMinutes(shift))}
    />
  );
}

function LeaveRow({ leave }) {
  return (
    <Row {...planLook('leave')} title={leave.type_name} detail={leaveWhen(leave, useWords())} />
  );
}

export const planRows = ({ shifts, leave }) => [
  ...leave.map((entry) => <LeaveRow key={entry.id} leave={entry} />),
  ...shifts.map((shift) => <ShiftRow key={shift.id} shift={shift} />),
];
