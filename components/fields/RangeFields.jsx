import { useWords } from '../../hooks/common';
import { FieldPair } from './Field';
import { ClockField, DateField } from './MomentField';
import { TextField } from './TextField';

/** A form's `from` and `to`. Moving the start past the end takes the end along. */
export function DateRangeFields({ form }) {
  const { t } = useWords();
  function moveStart(from) {
    form.set('from', from);
    if (from > form.values.to) form.set('to', from);
  }
  return (
    <FieldPair>
      <DateField label={t('common.from')} {...form.field('from')} onChange={moveStart} />
      <DateField label={t('common.to')} {...form.field('to')} />
    </FieldPair>
  );
}

/** A form's `start` and `end`. */
export function ClockRangeFields({ form, endHint }) {
  const { t } = useWords();
  return (
    <FieldPair>
      <ClockField label={t('common.start')} {...form.field('start')} />
      <ClockField label={t('common.end')} hint={endHint} {...form.field('end')} />
    </FieldPair>
  );
}

export function ReasonField({ form, ...field }) {
  const { t } = useWords();
  return (
    <TextField kind="paragraphs" label={t('common.reason')} {...form.field('reason')} {...field} />
  );
}
