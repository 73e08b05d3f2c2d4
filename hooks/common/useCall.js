import { refuse } from '@tallydoor/functions/domain/refusal';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { clockCompared } from '../../redux/deviceSlice';
import { isOnline } from '../../services/connection.service';
import { useAdapters } from './useAdapters';

/** `call(name, input)` gives a function's reply or throws its Refusal. Nothing is ever queued. */
export function useCall() {
  const { backend } = useAdapters();
  const dispatch = useDispatch();
  return useCallback(
    async (name, input = {}, options) => {
      if (!isOnline()) refuse('offline');
      const { server_time, error, ...reply } = await backend.call(name, input, options);
      dispatch(clockCompared(server_time - Date.now()));
      if (error === 'signed-out') await backend.signOut();
      return error ? refuse(error, reply) : reply;
    },
    [backend, dispatch],
  );
}
