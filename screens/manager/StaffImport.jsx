import { MessagePanel } from '../../components/common';
import { Screen } from '../../components/layout';
import { ImportSteps } from '../../components/staff/ImportSteps';
import { useNamed, useWords } from '../../hooks/common';
import { useListFile } from '../../hooks/manager/useStaffImport';

export function StaffImport() {
  const { t } = useWords();
  const file = useListFile();
  const choose = {
    kind: 'filled',
    icon: 'document-attach',
    label: t('staffImport.choose'),
    ...file.choose,
  };
  return (
    <Screen live={useNamed('members')}>
      {(members) =>
        file.list ? (
          <ImportSteps file={file} members={members} />
        ) : (
          <MessagePanel
            icon="people"
            action={choose}
            {...t('staffImport.intro', { returnObjects: true })}
          />
        )
      }
    </Screen>
  );
}
