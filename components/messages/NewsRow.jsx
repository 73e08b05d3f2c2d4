import { useWords } from '../../hooks/common';
import { Row } from '../common';

export function NewsRow({ isUnread, ...row }) {
  const { t } = useWords();
  return (
    <Row
      {...row}
      {...(isUnread && {
        tone: 'accent',
        status: { tone: 'accent', label: t('messages.new') },
      })}
    />
  );
}
