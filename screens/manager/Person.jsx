import { Button, Inline, Row, RowPanel } from '../../components/common';
import { RecordScreen } from '../../components/layout';
import { PersonPanel } from '../../components/staff/PersonPanel';
import { useGo, useWords } from '../../hooks/common';
import { useOpenSession } from '../../hooks/manager/useMarkAttendance';

const VIEWS = {
  MemberHistory: 'time',
  MemberCalendar: 'calendar',
  MemberStats: 'bar-chart',
  MemberPay: 'wallet',
  Balances: 'airplane',
  MemberChanges: 'receipt',
};

function Overview({ member }) {
  const { t } = useWords();
  const go = useGo();
  const open = useOpenSession(member.id).data;
  return (
    <>
      <PersonPanel member={member} />
      <Inline wrap>
        <Button
          grow
          icon="create"
          label={t('common.edit')}
          onPress={() => go.to('StaffEdit', { id: member.id })}
        />
        {member.active && open !== undefined && (
          <Button
            grow
            icon={open ? 'log-out' : 'log-in'}
            label={t(open ? 'corrections.mark.check_out' : 'corrections.mark.check_in')}
            onPress={() => go.to('MarkAttendance', { member: member.id })}
          />
        )}
      </Inline>
      <RowPanel>
        {Object.entries(VIEWS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`screens.${name}`)}
            onPress={() => go.to(name, { member: member.id })}
          />
        ))}
      </RowPanel>
    </>
  );
}

export function Person() {
  return (
    <RecordScreen collection="members">{(member) => <Overview member={member} />}</RecordScreen>
  );
}
