import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { Panel } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { useWords } from '../../hooks/common';
import { useTicketForm } from '../../hooks/staff/useTickets';

export function TicketNew() {
  const { t } = useWords();
  const { form, attachments } = useTicketForm();
  return (
    <Screen>
      <Panel>
        <TextField label={t('messages.subject')} {...form.field('subject')} />
        <TextField
          kind="paragraphs"
          label={t('messages.body')}
          hint={t('messages.ticketHint')}
          {...form.field('body')}
        />
        <AttachmentsField attachments={attachments} form={form} />
      </Panel>
      <Submit form={form} icon="paper-plane" label={t('common.send')} />
    </Screen>
  );
}
