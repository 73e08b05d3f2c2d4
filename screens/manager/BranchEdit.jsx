import { Button, Panel, TitledPanel } from '../../components/common';
import { FieldPair, Submit, TextField } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useBranchForm } from '../../hooks/manager/useBranches';

function BranchForm({ branch }) {
  const { t } = useWords();
  const { form, here, close } = useBranchForm(branch);
  return (
    <>
      <Panel>
        <TextField kind="name" label={t('branches.name')} {...form.field('name')} />
      </Panel>
      <TitledPanel icon="location" {...t('branches.position', { returnObjects: true })}>
        <Button icon="locate" label={t('branches.here')} {...here} />
        <FieldPair>
          <TextField kind="signed" label={t('branches.latitude')} {...form.field('lat')} />
          <TextField kind="signed" label={t('branches.longitude')} {...form.field('lng')} />
        </FieldPair>
        <TextField
          kind="whole"
          label={t('branches.radius')}
          unit={t('common.units.metres')}
          {...form.field('radius_m')}
        />
      </TitledPanel>
      <Submit form={form} label={t('common.save')} />
      {branch.id && <Button kind="danger" {...close} />}
    </>
  );
}

export function BranchEdit() {
  const { t } = useWords();
  return (
    <RecordScreen collection="branches" newTitle={t('branches.add')}>
      {(branch) => <BranchForm branch={branch} />}
    </RecordScreen>
  );
}
