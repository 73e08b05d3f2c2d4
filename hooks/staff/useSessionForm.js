import { typedTimesOf } from '@tallydoor/functions/domain/corrections';
import { correctionInput, sessionInput } from '@tallydoor/functions/domain/inputs/corrections';
import { pick } from 'es-toolkit';
import { combineLive, requireLive } from '../../utils/live';
import { planOn } from '../../utils/planWords';
import {
  useAction,
  useCall,
  useDate,
  useGo,
  useMembership,
  useNewId,
  useRecord,
  useRecordForm,
  useSubject,
  useTimesheet,
  useWords,
} from '../common';

/** The session of the screen's address, if any, with its member and the timesheet around it. */
export function useSessionDraft() {
  const subject = useSubject();
  const { date } = useDate();
  const live = combineLive({
    session: useRecord('sessions'),
    member: subject.member,
    timesheet: useTimesheet(subject.id, date),
  });
  return { live: requireLive(live, 'session', 'member'), subject };
}

/** A missing session starts out as the day's shift, which is what it most often was. */
export function useSessionForm({ session, member, timesheet }, { isRequest }) {
  const { t } = useWords();
  const { company, soleBranchId } = useMembership();
  const { date } = useDate();
  const [shift] = planOn(timesheet, date).shifts;
  const known = session.id
    ? session
    : shift && { ...shift, check_in: shift.start, check_out: shift.end };
  const values = {
    ...(known ? typedTimesOf(known, company.timezone) : { in_date: date, out_date: date }),
    branch_id: known?.branch_id ?? member.branch_id ?? soleBranchId,
  };
  return useRecordForm(
    isRequest
      ? {
          callable: 'requestCorrection',
          schema: correctionInput,
          values: { ...values, session_id: session.id },
          done: t('leave.sent'),
        }
      : {
          callable: 'saveSession',
          schema: sessionInput,
          values: { ...values, ...pick(session, ['id']), member_id: member.id },
        },
  );
}

/** "I forgot to check out": checks in at the scan's time, and leads on to say when work really ended. */
export function useForgottenCheckOut(session) {
  const { t } = useWords();
  const call = useCall();
  const go = useGo();
  const id = useNewId();
  const label = t('corrections.forgot.action');
  const action = useAction(
    async () => {
      await call('reportForgottenCheckOut', { id, session_id: session.id, reason: label });
      go.instead('CorrectionDetail', { id });
    },
    { done: t('corrections.forgot.done') },
  );
  return { label, ...action };
}
