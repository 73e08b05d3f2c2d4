import { mondayOf, plusDays, weekOf } from '@tallydoor/functions/domain/calendar';
import { id, list } from '@tallydoor/functions/domain/inputs/fields';
import { assignInput, clearInput, copyWeekInput } from '@tallydoor/functions/domain/inputs/shifts';
import { USUAL_WEEK } from '@tallydoor/functions/domain/members';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { newId } from '../../services/device.service';
import { showToast } from '../../utils/toast';
import { useAction, useBatches, useDate, useForm, useGo, useWords } from '../common';

const MEMBERS_PER_CALL = 100;

/** A change to many people's shifts: the form gives a preview, and `confirm` carries it out. */
function useBulkChange(callable, schema, values, texts) {
  const { t } = useWords();
  const go = useGo();
  const batches = useBatches();
  const [preview, setPreview] = useState(null);
  const send = (input, isPreview) =>
    batches.send(callable, input.member_ids, MEMBERS_PER_CALL, (part) => ({
      ...input,
      member_ids: part,
      preview: isPreview,
    }));

  const form = useForm({
    // The server's limit on people is for one call, and this makes several.
    schema: schema.omit(['request_id']).shape({ member_ids: list(id(), Infinity).min(1) }),
    initialValues: values,
    asksBeforeLeaving: false,
    async onSubmit(choices) {
      // A new preview is a new request, so it shows what an unanswered one did add as conflicts.
      const input = { ...choices, request_id: newId() };
      setPreview({ input, results: await send(input, true) });
    },
  });
  const confirm = useAction(async () => {
    const count = sumBy(await send(preview.input, false), (result) => result.count);
    showToast('success', t(`${texts}.done`, { count }));
    go.back();
  });
  return {
    form,
    texts,
    confirm,
    progress: batches.progress,
    results: preview?.results,
    edit: () => setPreview(null),
  };
}

const weekRange = (date) => ({ from: mondayOf(date), to: weekOf(date).at(-1) });

export function useBulkAssign() {
  const values = { ...weekRange(useDate().date), member_ids: [], weekdays: USUAL_WEEK.weekdays };
  return useBulkChange('assignShifts', assignInput, values, 'shifts.adding');
}

export function useCopyWeek() {
  const from = mondayOf(useDate().date);
  return useBulkChange(
    'copyWeek',
    copyWeekInput,
    { from, to: plusDays(from, 7), member_ids: [] },
    'shifts.adding',
  );
}

export function useClearShifts() {
  return useBulkChange(
    'clearShifts',
    clearInput,
    { ...weekRange(useDate().date), member_ids: [] },
    'shifts.removing',
  );
}
