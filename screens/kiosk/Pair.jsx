import { BackToSignIn } from '../../components/account/BackToSignIn';
import { Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { DoorScreen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { usePair } from '../../hooks/kiosk/usePair';

export function Pair() {
  const { t } = useWords();
  const form = usePair();
  return (
    <DoorScreen title={t('screens.Pair')} message={t('kiosk.pair.message')}>
      <Panel>
        <TextField
          kind="pairingCode"
          label={t('screens.PairingCode')}
          onSubmit={form.submit}
          {...form.field('code')}
        />
      </Panel>
      <Submit form={form} label={t('kiosk.pair.action')} />
      <BackToSignIn />
    </DoorScreen>
  );
}
