import { useWords } from '../../hooks/common';
import { Pill, Row } from '../common';

export function NewsRow({ isUnread, ...row }) {
  const { t } = useWords();
  return (
    <Row
      {...row}
      {...(isUnread && {
        tone: 'accent',
        trailing: <Pill tone="accent" label={t('messages.new')} />,
      })}
    />
  );
}
