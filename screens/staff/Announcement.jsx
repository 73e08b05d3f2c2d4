import { Button, Meter, Panel, Pills, Text } from '../../components/common';
import { Loaded, Screen } from '../../components/layout';
import { useMembership, useRecordAction, useReply, useWords } from '../../hooks/common';
import { useAnnouncement } from '../../hooks/staff/useInbox';
import { dotted } from '../../utils/formats';

function ForManagers({ id }) {
  const { t } = useWords();
  const remove = useRecordAction(
    'deleteAnnouncement',
    { id },
    { texts: 'messages.deleteAnnouncement', thenBack: true },
  );
  return (
    <>
      <Loaded live={useReply('countReaders', { id })}>
        {({ read, audience }) => (
          <Panel>
            <Meter
              share={read / (audience || 1)}
              label={t('messages.readBy', { read, audience })}
            />
          </Panel>
        )}
      </Loaded>
      <Button kind="danger" {...remove} />
    </>
  );
}

export function Announcement() {
  const { t, format } = useWords();
  const { isManager } = useMembership();
  return (
    <Screen live={useAnnouncement()}>
      {({ id, title, body, author, created_at: at, branch_id: branchId }) => (
        <>
          <Panel gap="md">
            <Pills
              pills={[
                {
                  tone: 'accent',
                  icon: 'megaphone',
                  label: format.branch(branchId) ?? t('messages.allStaff'),
                },
              ]}
            />
            <Text type="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text selectable>{body}</Text>
            <Text type="detail" color="muted">
              {dotted(author, format.moment(at))}
            </Text>
          </Panel>
          {isManager && <ForManagers id={id} />}
        </>
      )}
    </Screen>
  );
}
