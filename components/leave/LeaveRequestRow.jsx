import { useGo, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { leaveWhen } from '../../utils/planWords';
import { requestPill } from '../../utils/statusLooks';
import { Row } from '../common';

export function LeaveRequestRow({ request, named }) {
  const words = useWords();
  const go = useGo();
  const { id, member_name: name, type_name: type, attachments } = request;
  const files = attachments.length > 0 && {
    icon: 'attach',
    label: words.t('files.count', { count: attachments.length }),
  };
  return (
    <Row
      {...(named ? { person: name, title: name } : { icon: 'airplane', title: type })}
      detail={dotted(named && type, leaveWhen(request, words))}
      pills={[requestPill(words.t, request), files]}
      onPress={() => go.to('LeaveDetail', { id })}
    />
  );
}
