import { useWords } from '../../hooks/common';
import { IconButton, Inline, Stack } from '../common';
import { Field } from './Field';
import { MomentInput } from './MomentInput';

function MomentField({ optional, hint, ...input }) {
  const { t } = useWords();
  return (
    <Field label={input.label} error={input.error} optional={optional} hint={hint}>
      <Inline>
        <Stack grow>
          <MomentInput {...input} />
        </Stack>
        {optional && Boolean(input.value) && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => input.onChange('')} />
        )}
      </Inline>
    </Field>
  );
}

export const DateField = (field) => <MomentField mode="date" {...field} />;

export const ClockField = (field) => <MomentField mode="time" {...field} />;
