import { voidInput } from '@tallydoor/functions/domain/inputs/corrections';
import { ReasonScreen } from '../../components/corrections/ReasonScreen';

export function SessionVoid({ route }) {
  return (
    <ReasonScreen
      callable="voidSession"
      schema={voidInput}
      values={route.params}
      texts="corrections.void"
    />
  );
}
