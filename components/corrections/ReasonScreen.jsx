import { useRecordForm, useWords } from '../../hooks/common';
import { Panel, Text } from '../common';
import { Submit, TextField } from '../fields';
import { Screen } from '../layout';

/** A step that needs nothing but a written reason. `texts` has its `message`, `action` and `done`. */
export function ReasonScreen({ texts, field = 'reason', subtitle, ...saving }) {
  const { t } = useWords();
  const form = useRecordForm({ ...saving, done: t(`${texts}.done`) });
  return (
    <Screen subtitle={subtitle}>
      <Panel>
        <Text color="secondary">{t(`${texts}.message`)}</Text>
        <TextField kind="paragraphs" label={t(`common.${field}`)} {...form.field(field)} />
      </Panel>
      <Submit form={form} label={t(`${texts}.action`)} />
    </Screen>
  );
}
