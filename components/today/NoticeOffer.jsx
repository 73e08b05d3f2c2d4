import { useWords } from '../../hooks/common';
import { useNoticePermission } from '../../hooks/staff/useNoticeDelivery';
import { Row, RowPanel } from '../common';

/** Says why before the system asks, and is gone once that is answered. */
export function NoticeOffer() {
  const { t } = useWords();
  const { status, ask } = useNoticePermission();
  if (status !== 'undetermined') return null;
  return (
    <RowPanel>
      <Row
        icon="notifications"
        tone="accent"
        onPress={ask}
        {...t('messages.offer', { returnObjects: true })}
      />
    </RowPanel>
  );
}
