import { WeekPager } from '../../components/common';
import { Field } from '../../components/fields';
import { BulkScreen } from '../../components/shifts/BulkScreen';
import { useWords } from '../../hooks/common';
import { useCopyWeek } from '../../hooks/manager/useBulkChange';

export function CopyWeek() {
  const { t } = useWords();
  const bulk = useCopyWeek();
  const weekField = (name, label) => {
    const { value, onChange, error } = bulk.form.field(name);
    return (
      <Field label={label} error={error}>
        <WeekPager date={value} onChange={onChange} />
      </Field>
    );
  };
  return (
    <BulkScreen bulk={bulk}>
      {weekField('from', t('shifts.copyFrom'))}
      {weekField('to', t('shifts.copyTo'))}
    </BulkScreen>
  );
}
