import { MessagePanel } from '../../components/common';
import { Screen } from '../../components/layout';
import { ImportSteps } from '../../components/staff/ImportSteps';
import { useNamed, useWords } from '../../hooks/common';
import { useListFile } from '../../hooks/manager/useStaffImport';

export function StaffImport() {
  const { t } = useWords();
  const file = useListFile();
  const members = useNamed('members');
  const choose = {
    kind: 'filled',
    icon: 'document-attach',
    label: t('staffImport.choose'),
    ...file.choose,
  };
  if (file.list) {
    return <Screen live={members}>{(all) => <ImportSteps file={file} members={all} />}</Screen>;
  }
  return (
    <Screen>
      <MessagePanel
        icon="people"
        action={choose}
        {...t('staffImport.intro', { returnObjects: true })}
      />
    </Screen>
  );
}
