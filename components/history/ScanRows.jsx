import { isOpen } from '@tallydoor/functions/domain/spans';
import { dateAt } from '@tallydoor/functions/domain/time';
import { useMembership, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { checkInPills, checkOutPills } from '../../utils/sessionPills';
import { statusPill } from '../../utils/statusLooks';
import { Row, RowDivider } from '../common';

/** A session's check-in and check-out. */
export function ScanRows({ session }) {
  const words = useWords();
  const { t, format } = words;
  const { company } = useMembership();

  const rowFor = (instant, place) => {
    const date = dateAt(instant, company.timezone);
    return {
      value: format.clock(instant),
      detail: dotted(place, date !== session.date && format.date(date)),
    };
  };
  return (
    <>
      <Row
        icon="log-in"
        tone="success"
        title={t('scan.check_in')}
        pills={[isOpen(session) && statusPill(t, 'working'), ...checkInPills(session, words)]}
        {...rowFor(session.check_in, format.branch(session.branch_id))}
      />
      {!isOpen(session) && (
        <>
          <RowDivider />
          <Row
            icon="log-out"
            title={t('scan.check_out')}
            pills={checkOutPills(session, words)}
            {...rowFor(session.check_out)}
          />
        </>
      )}
    </>
  );
}
