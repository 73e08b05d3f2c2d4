import { useAction } from './useAction';
import { useCall } from './useCall';
import { useGo } from './useGo';
import { useWords } from './useWords';

/**
 * A button that calls a function on one record. `texts` is the key of its `action` label, what it
 * says when `done`, and the `title` and `message` of any question that it asks first.
 */
export function useRecordAction(callable, input, { texts, thenBack }) {
  const { t } = useWords();
  const call = useCall();
  const go = useGo();
  const { done, ...question } = t(texts, { returnObjects: true });

  const action = useAction(
    async () => {
      await call(callable, input);
      if (thenBack) go.back();
    },
    { done, question: question.title && question },
  );
  return { label: question.action, ...action };
}
