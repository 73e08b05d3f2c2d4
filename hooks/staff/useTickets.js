import { replyInput, ticketInput } from '@tallydoor/functions/domain/inputs/messages';
import { sortBy } from 'es-toolkit';
import { newId } from '../../services/device.service';
import { mapLive } from '../../utils/live';
import {
  useCall,
  useForm,
  useLive,
  useMembership,
  useNewId,
  usePaged,
  useRecordAction,
  useRecordForm,
  useWords,
} from '../common';
import { useAttachments } from './useAttachments';

export function useTickets() {
  const { isManager, me, sources } = useMembership();
  return usePaged(sources.tickets(isManager ? null : me.id));
}

export function useTicketForm() {
  const { t } = useWords();
  const attachments = useAttachments();
  const form = useRecordForm({
    callable: 'raiseTicket',
    schema: ticketInput,
    complete: (input) => ({ ...input, attachment_ids: attachments.takeIds() }),
    done: t('messages.ticketSent'),
  });
  return { form, attachments };
}

export function useThread(ticket) {
  const call = useCall();
  const blank = (id) => ({ id, ticket_id: ticket.id, body: '' });
  const form = useForm({
    schema: replyInput,
    initialValues: blank(useNewId()),
    onSubmit: (input) => call('replyToTicket', input),
    nextValues: () => blank(newId()),
  });
  return {
    form,
    messages: mapLive(useLive(useMembership().sources.messages(ticket)), (all) =>
      sortBy(all, ['created_at']),
    ),
    close: useRecordAction('closeTicket', { id: ticket.id }, { texts: 'messages.closeTicket' }),
  };
}
