import { useMembership, useRecordAction, useWords } from '../../hooks/common';
import { Button, Panel, Row, RowPanel, Section } from '../common';
import { Submit, TextField } from '../fields';

/** The note and the two buttons that end a pending request. */
export function DecisionFields({ decision: { form, approve, reject } }) {
  const { t } = useWords();
  return (
    <Section title={t('common.yourDecision')}>
      <Panel>
        <TextField
          kind="paragraphs"
          label={t('common.note')}
          hint={t('common.noteHint')}
          {...form.field('note')}
        />
      </Panel>
      <Submit form={form} icon="checkmark" label={t('common.approve')} {...approve} />
      <Button kind="danger" icon="close" label={t('common.reject')} {...reject} />
    </Section>
  );
}

/** What has been said about a request, in order. */
export function RequestStory({ request }) {
  const { t, format } = useWords();
  const step = (icon, what, name, at, note) => (
    <Row
      icon={icon}
      title={t(`common.story.${what}`, { name })}
      detail={[note, format.moment(at)].filter(Boolean).join('\n')}
    />
  );
  const { withdrawn } = request;
  return (
    <RowPanel>
      {step('chatbubble', 'asked', request.member_name, request.created_at, request.reason)}
      {request.decided_at &&
        step(
          'person',
          request.status,
          request.decided_by_name,
          request.decided_at,
          request.manager_note,
        )}
      {withdrawn &&
        step('arrow-undo', 'withdrawn', withdrawn.by_name, withdrawn.at, withdrawn.note)}
    </RowPanel>
  );
}

export function CancelRequest({ callable, request }) {
  const { me } = useMembership();
  const cancel = useRecordAction(
    callable,
    { id: request.id },
    { texts: 'common.cancelRequest', thenBack: true },
  );
  return (
    request.status === 'pending' &&
    request.member_id === me.id && <Button kind="danger" {...cancel} />
  );
}
