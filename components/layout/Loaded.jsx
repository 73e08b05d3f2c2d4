import { useWords } from '../../hooks/common';
import { Button, Callout, LoadingRows, MessagePanel } from '../common';

const TROUBLE_ICONS = {
  denied: 'lock-closed',
  failed: 'alert-circle',
  offline: 'cloud-offline',
  missing: 'help-circle',
};

function Trouble({ kind, retry }) {
  const { t } = useWords();
  return (
    <MessagePanel
      icon={TROUBLE_ICONS[kind]}
      tone={kind === 'offline' ? 'warning' : 'error'}
      title={t(`common.trouble.${kind}.title`)}
      message={t(`common.trouble.${kind}.message`)}
      action={retry && { label: t('common.tryAgain'), onPress: retry }}
    />
  );
}

/** Draws `children(data)` when there is data, and otherwise says why there is none. */
export function Loaded({ live: { data, status, retry }, children }) {
  const { t } = useWords();
  if (data === null) return <Trouble kind="missing" />;
  if (data === undefined) {
    return status in TROUBLE_ICONS ? <Trouble kind={status} retry={retry} /> : <LoadingRows />;
  }
  return (
    <>
      {status === 'offline' && (
        <Callout tone="warning" icon="cloud-offline" message={t('common.storedCopy')} />
      )}
      {status === 'failed' && (
        <Callout tone="error" message={t('common.refreshFailed')}>
          <Button label={t('common.tryAgain')} onPress={retry} />
        </Callout>
      )}
      {children(data)}
    </>
  );
}
