import { questionInput } from '@tallydoor/functions/domain/inputs/corrections';
import { ReasonScreen } from '../../components/corrections/ReasonScreen';
import { useDate, useWords } from '../../hooks/common';

export function QuestionDay() {
  const { format } = useWords();
  const { date } = useDate();
  return (
    <ReasonScreen
      callable="questionDay"
      schema={questionInput}
      values={{ date }}
      subtitle={format.date(date, 'long')}
      texts="corrections.question"
    />
  );
}
