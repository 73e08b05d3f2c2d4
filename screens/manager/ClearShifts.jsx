import { DateRangeFields } from '../../components/fields';
import { BulkScreen } from '../../components/shifts/BulkScreen';
import { useClearShifts } from '../../hooks/manager/useBulkChange';

export function ClearShifts() {
  const bulk = useClearShifts();
  return (
    <BulkScreen bulk={bulk}>
      <DateRangeFields form={bulk.form} />
    </BulkScreen>
  );
}
