import { useState } from 'react';
import { newId } from '../../services/device.service';
import { showToast } from '../../utils/toast';
import { useCall } from './useCall';
import { useForm } from './useForm';
import { useGo } from './useGo';
import { useWords } from './useWords';

/** Made once for a screen, so that a record that is sent twice is still one record. */
export const useNewId = () => useState(newId)[0];

/** A form that saves one record through `callable`, and by default says so and goes back. */
export function useRecordForm({ callable, schema, values, complete, done, onSaved }) {
  const { t } = useWords();
  const call = useCall();
  const go = useGo();
  const id = useNewId();

  return useForm({
    schema,
    initialValues: { id, ...values },
    async onSubmit(input) {
      const reply = await call(callable, complete?.(input) ?? input);
      if (onSaved) return onSaved(reply, input);
      showToast('success', done ?? t('common.saved'));
      return go.back();
    },
  });
}
