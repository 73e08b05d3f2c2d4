import { useState } from 'react';
import { showToast } from '../../utils/toast';
import { useConfirm } from './useConfirm';
import { useExplain } from './useExplain';

/** What a button does: asks its `question` if it has one, is busy, and says how it went. */
export function useAction(work, { question, done } = {}) {
  const [busy, setBusy] = useState(false);
  const confirm = useConfirm();
  const explain = useExplain();

  async function onPress(...args) {
    if (question && !(await confirm(question))) return;
    setBusy(true);
    try {
      await work(...args);
      if (done) showToast('success', done);
    } catch (error) {
      showToast('error', explain(error));
    }
    setBusy(false);
  }
  return { onPress, busy };
}
