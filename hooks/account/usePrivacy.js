import { passwordChangeInput, passwordInput } from '@tallydoor/functions/domain/inputs/accounts';
import { shareFile } from '../../services/files.service';
import { showToast } from '../../utils/toast';
import {
  PATIENTLY,
  useAccount,
  useAction,
  useAdapters,
  useCall,
  useForm,
  useGo,
  useWords,
} from '../common';

export function useDataDownload() {
  const call = useCall();
  return useAction(async () => {
    const text = JSON.stringify(await call('exportMyData', {}, PATIENTLY), null, 2);
    await shareFile({ name: 'my-tallydoor-data.json', mime: 'application/json', text });
  });
}

export function usePasswordChange() {
  const { t } = useWords();
  const { backend } = useAdapters();
  const call = useCall();
  const go = useGo();
  return useForm({
    schema: passwordChangeInput,
    initialValues: { current: '', password: '' },
    asksBeforeLeaving: false,
    async onSubmit({ current, password }) {
      await backend.provePassword(current);
      await backend.changePassword(password);
      await call('endOtherSignIns');
      showToast('success', t('profile.passwordChanged'));
      go.back();
    },
  });
}

export function useLoginDeletion() {
  const { backend } = useAdapters();
  const call = useCall();
  const account = useAccount();
  return useForm({
    schema: passwordInput,
    initialValues: { current: '' },
    asksBeforeLeaving: false,
    async onSubmit({ current }) {
      await backend.provePassword(current);
      await call('deleteMyLogin', { email: account.email });
      await backend.signOut();
    },
  });
}
