import { useRoute } from '@react-navigation/native';
import { useLive } from './useLive';
import { useMembership } from './useMembership';

const NEW_RECORD = {};

/** The record whose `id` is in the screen's address. With no id, it is a new and empty one. */
export function useRecord(collection, { canBeNew = true } = {}) {
  const { sources } = useMembership();
  const id = useRoute().params?.id;
  const live = useLive(id && sources.record(collection, id));
  return id || !canBeNew ? live : { ...live, data: NEW_RECORD };
}
