import { CompanyFields } from '../../components/account/CompanyFields';
import { Button, Callout, Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { DoorScreen } from '../../components/layout';
import { useCreateCompany } from '../../hooks/account/useCreateCompany';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useGo, useWords } from '../../hooks/common';

export function CreateCompany() {
  const { t } = useWords();
  const go = useGo();
  const form = useCreateCompany();
  return (
    <DoorScreen title={t('company.create.title')} message={t('company.create.message')}>
      <Panel>
        <TextField
          kind="name"
          label={t('company.create.yourName')}
          {...form.field('manager_name')}
        />
        <CompanyFields form={form} />
      </Panel>
      <Submit form={form} label={t('screens.CreateCompany')} />
      <Callout message={t('company.create.invited')} />
      <Button kind="plain" {...useSignOut()} />
      <Button kind="plain" label={t('screens.DeleteLogin')} onPress={() => go.to('DeleteLogin')} />
    </DoorScreen>
  );
}
