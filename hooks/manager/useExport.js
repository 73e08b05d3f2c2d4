import { firstOfMonth, isDate, lastOfMonth, monthOf } from '@tallydoor/functions/domain/calendar';
import { csvStart, SESSION_COLUMNS } from '@tallydoor/functions/domain/csv';
import { exportInput } from '@tallydoor/functions/domain/inputs/payroll';
import { refuse } from '@tallydoor/functions/domain/refusal';
import { useState } from 'react';
import { shareFile } from '../../services/files.service';
import { byName } from '../../utils/search';
import { PATIENTLY, useCall, useForm, useMonth } from '../common';

export function useExport() {
  const call = useCall();
  const { month } = useMonth();
  const [progress, setProgress] = useState(null);

  async function fetchPeople(input, earlier = []) {
    const { people, total, after } = await call('exportSessions', input, PATIENTLY);
    const all = [...earlier, ...people];
    setProgress({ done: all.length, total });
    return after ? fetchPeople({ ...input, after }, all) : all;
  }

  const form = useForm({
    schema: exportInput,
    initialValues: { from: firstOfMonth(month), to: lastOfMonth(month), branch_id: '' },
    asksBeforeLeaving: false,
    async onSubmit(input) {
      const people = await fetchPeople(input).finally(() => setProgress(null));
      const lines =
        byName(people)
          .map((person) => person.lines)
          .join('') || refuse('nothing-to-export');
      await shareFile({
        name: `attendance-${input.from}-${input.to}.csv`,
        mime: 'text/csv',
        text: csvStart(SESSION_COLUMNS) + lines,
      });
    },
  });

  function chooseMonth(chosen) {
    form.set('from', firstOfMonth(chosen));
    form.set('to', lastOfMonth(chosen));
  }
  const { from } = form.values;
  return {
    form,
    progress,
    pager: { month: isDate(from) ? monthOf(from) : month, onChange: chooseMonth },
  };
}
