import { SECOND } from '@tallydoor/functions/domain/time';
import { noop, withTimeout } from 'es-toolkit';
import { useAction, useAdapters, useMembership, useWords } from '../common';

export function useSignOut() {
  const { t } = useWords();
  const { backend, push } = useAdapters();
  const { me, sources } = useMembership() ?? {};

  // Signing out of a browser leaves the pushes to one's phone on.
  async function stopPushes() {
    if (!me?.push_token || me.push_token !== (await push.register())) return;
    await backend.write(sources.member(me.id), { push_token: null });
  }

  const action = useAction(async () => {
    await withTimeout(stopPushes, 3 * SECOND).catch(noop);
    await backend.signOut();
  });
  return { label: t('account.signOut'), ...action };
}
