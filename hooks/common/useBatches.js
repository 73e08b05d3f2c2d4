import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useCall } from './useCall';
import { PATIENTLY } from './useReply';

/** Sends a long list a part at a time, with `progress` as `{ done, total }`, and joins the results. */
export function useBatches() {
  const call = useCall();
  const [progress, setProgress] = useState(null);

  async function send(callable, items, size, inputFor) {
    const results = [];
    try {
      for (const [index, part] of chunk(items, size).entries()) {
        setProgress({ done: index * size, total: items.length });
        results.push(...((await call(callable, inputFor(part), PATIENTLY)).results ?? []));
      }
    } finally {
      setProgress(null);
    }
    return results;
  }
  return { send, progress };
}
