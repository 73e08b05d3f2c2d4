import { useAction, useAdapters, useWords } from '../common';

export function useSignOut() {
  const { t } = useWords();
  return { label: t('account.signOut'), ...useAction(useAdapters().backend.signOut) };
}
