import { useDataDownload } from '../../hooks/account/usePrivacy';
import { useGo, useWords } from '../../hooks/common';
import { Row, RowPanel, Section, Spinner } from '../common';

const COLLECTED = {
  time: 'time',
  position: 'location',
  device: 'phone-portrait',
  documents: 'document-lock',
};

export function PrivacySection() {
  const { t } = useWords();
  const go = useGo();
  const download = useDataDownload();
  return (
    <Section title={t('profile.privacy')}>
      <RowPanel>
        {Object.entries(COLLECTED).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            {...t(`profile.collected.${name}`, { returnObjects: true })}
          />
        ))}
      </RowPanel>
      <RowPanel>
        <Row
          icon="download"
          title={t('profile.download')}
          trailing={download.busy && <Spinner />}
          onPress={download.onPress}
        />
        <Row
          icon="key"
          title={t('screens.ChangePassword')}
          onPress={() => go.to('ChangePassword')}
        />
        <Row
          icon="trash"
          tone="error"
          title={t('screens.DeleteLogin')}
          onPress={() => go.to('DeleteLogin')}
        />
      </RowPanel>
    </Section>
  );
}
