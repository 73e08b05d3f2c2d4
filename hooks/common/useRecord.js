import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useLive } from './useLive';
import { useMembership } from './useMembership';

const NEW_RECORD = {};

/** The record whose `id` is in the screen's address. With no id, it is a new and empty one. */
export function useRecord(collection, { canBeNew = true } = {}) {
  const { sources } = useMembership();
  const id = useRoute().params?.id;
  const live = useLive(id && sources.record(collection, id));
  // A screen that moves or deletes its record hears of that before it has closed.
  const [last, setLast] = useState(null);
  if (live.data && live.data !== last) setLast(live.data);
  if (id && live.data === null && last?.id === id) return { ...live, data: last };
  return id || !canBeNew ? live : { ...live, data: NEW_RECORD };
}
