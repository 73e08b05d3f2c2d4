import { MessagePanel } from '../../components/common';
import { Backdrop } from '../../components/layout';
import { useWords } from '../../hooks/common';

export function Crashed({ resetError }) {
  const { t } = useWords();
  return (
    <Backdrop>
      <MessagePanel
        icon="alert-circle"
        tone="error"
        {...t('common.crashed', { returnObjects: true })}
        action={{ kind: 'filled', label: t('common.tryAgain'), onPress: resetError }}
      />
    </Backdrop>
  );
}
