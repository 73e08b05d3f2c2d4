import { IconButton, Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useRecordAction, useWords } from '../../hooks/common';
import { useHolidays } from '../../hooks/manager/useLeaveAdmin';
import { dotted } from '../../utils/formats';

function HolidayRow({ holiday }) {
  const { format } = useWords();
  const remove = useRecordAction('deleteHoliday', holiday, { texts: 'leave.deleteHoliday' });
  const when = dotted(format.date(holiday.date, 'weekdayName'), format.date(holiday.date, 'full'));
  return (
    <Row
      icon="flag"
      title={holiday.name}
      detail={when}
      trailing={<IconButton icon="trash" {...remove} />}
    />
  );
}

export function Holidays() {
  const { t } = useWords();
  const go = useGo();
  return (
    <ListScreen
      live={useHolidays()}
      action={{ icon: 'add', label: t('screens.HolidayNew'), onPress: () => go.to('HolidayNew') }}
      empty={{ icon: 'flag', title: t('leave.noHolidays'), message: t('leave.holidayHint') }}
      renderRow={(holiday) => <HolidayRow holiday={holiday} />}
    />
  );
}
