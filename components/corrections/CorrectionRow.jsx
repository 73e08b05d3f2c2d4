import { useGo, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { timesWords } from '../../utils/planWords';
import { statusPill } from '../../utils/statusLooks';
import { Row } from '../common';

export function CorrectionRow({ request }) {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const { id, member_name: name, date, wanted, status } = request;
  const what = wanted
    ? t('corrections.asksFor', { times: timesWords(wanted, words) })
    : t('corrections.asksAbout');
  return (
    <Row
      person={name}
      title={name}
      detail={dotted(format.date(date), what)}
      pills={[statusPill(t, status)]}
      onPress={() => go.to('CorrectionDetail', { id })}
    />
  );
}
