import { Refusal } from '@tallydoor/functions/domain/refusal';
import { reportError } from '../../services/crashReports.service';
import { useWords } from './useWords';

/** Puts an error into words. One that is no refusal is a bug, and is reported. */
export function useExplain() {
  const { t, format } = useWords();
  return (error) => {
    if (!(error instanceof Refusal)) {
      reportError(error);
      return t('refusals.unexpected');
    }
    const { month, ...values } = error.details;
    const keys = [`refusals.${error.code}`, 'refusals.unexpected'];
    return t(keys, { replace: { ...values, month: month && format.date(month, 'month') } });
  };
}
