import { Button, MessagePanel, Panel } from '../../components/common';
import { BranchField, Submit, TextField } from '../../components/fields';
import { RecordScreen } from '../../components/layout';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useKioskForm } from '../../hooks/manager/useKiosks';

function KioskForm({ kiosk }) {
  const { t } = useWords();
  const go = useGo();
  const { form, revoke } = useKioskForm(kiosk);
  return (
    <>
      <Panel>
        <TextField label={t('kiosk.label')} hint={t('kiosk.labelHint')} {...form.field('label')} />
        <BranchField {...form.field('branch_id')} />
      </Panel>
      <Submit form={form} label={t(kiosk.id ? 'common.save' : 'kiosk.register')} />
      {kiosk.id && (
        <>
          <Button
            icon="key"
            label={t('kiosk.newCode')}
            onPress={() => go.to('PairingCode', { id: kiosk.id })}
          />
          <Button kind="danger" {...revoke} />
        </>
      )}
    </>
  );
}

export function KioskEdit() {
  const { t } = useWords();
  const { branches } = useMembership();
  const go = useGo();
  const addBranch = { label: t('branches.add'), onPress: () => go.to('BranchEdit') };
  return (
    <RecordScreen collection="kiosks" newTitle={t('kiosk.add')}>
      {(kiosk) =>
        branches.length > 0 ? (
          <KioskForm kiosk={kiosk} />
        ) : (
          <MessagePanel
            icon="storefront"
            action={addBranch}
            {...t('branches.empty', { returnObjects: true })}
          />
        )
      }
    </RecordScreen>
  );
}
