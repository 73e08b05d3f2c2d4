import { FilesPanel } from '../../components/attachments/FileRow';
import { Button, Panel, Row, RowPanel, Stack, Text, useTint } from '../../components/common';
import { Submit, TextField } from '../../components/fields';
import { Loaded, RecordScreen } from '../../components/layout';
import { useMembership, useWords } from '../../hooks/common';
import { useThread } from '../../hooks/staff/useTickets';
import { dotted } from '../../utils/formats';
import { statusPill } from '../../utils/statusLooks';

function Message({ message }) {
  const { format } = useWords();
  const tint = useTint('accent');
  const isMine = message.author_id === useMembership().me.id;
  return (
    <Stack gap="xs" style={{ width: '88%', alignSelf: isMine ? 'flex-end' : 'flex-start' }}>
      <Panel gap="xs" style={isMine && tint}>
        <Text type="small" color="secondary">
          {dotted(message.author, format.moment(message.created_at))}
        </Text>
        <Text selectable>{message.body}</Text>
      </Panel>
      <FilesPanel files={message.attachments} />
    </Stack>
  );
}

function Thread({ ticket }) {
  const { t } = useWords();
  const { isManager } = useMembership();
  const { form, messages, close } = useThread(ticket);
  const isClosed = ticket.status === 'closed';
  return (
    <>
      <RowPanel>
        <Row
          icon="help-buoy"
          tone="accent"
          title={ticket.subject}
          detail={ticket.member_name}
          status={statusPill(t, ticket.status)}
        />
      </RowPanel>
      <Loaded live={messages}>
        {(all) => all.map((message) => <Message key={message.id} message={message} />)}
      </Loaded>
      <Panel>
        <TextField
          kind="paragraphs"
          label={t('messages.reply')}
          hint={isClosed ? t('messages.reopens') : undefined}
          {...form.field('body')}
        />
      </Panel>
      <Submit form={form} icon="paper-plane" label={t('common.send')} />
      {isManager && !isClosed && <Button icon="checkmark" {...close} />}
    </>
  );
}

export function Ticket() {
  return <RecordScreen collection="tickets">{(ticket) => <Thread ticket={ticket} />}</RecordScreen>;
}
