import { useRecordForm, useWords } from '../common';

/** Approving or rejecting a request. Both buttons send the one form. */
export function useDecision(callable, schema, values) {
  const { t } = useWords();
  const form = useRecordForm({
    callable,
    schema,
    values: { note: '', ...values },
    done: t('common.decided'),
  });
  const button = (decision) => ({
    busy: form.busy && form.values.decision === decision,
    onPress: () => form.submitWith({ decision }),
  });
  return { form, approve: button('approved'), reject: button('rejected') };
}
