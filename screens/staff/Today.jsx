import { Button, Counted, IconButton, Panel, TileMenu } from '../../components/common';
import { Loaded, Screen } from '../../components/layout';
import { Greeting } from '../../components/today/Greeting';
import { NoticeOffer } from '../../components/today/NoticeOffer';
import { ShiftCards } from '../../components/today/ShiftCards';
import { WorkPanel } from '../../components/today/WorkPanel';
import { MEMBER_MENU } from '../../constants/destinations';
import { useGo, useWords } from '../../hooks/common';
import { useUnread } from '../../hooks/staff/useInbox';
import { useWorkday } from '../../hooks/staff/useWorkday';

function InboxButton({ name, count }) {
  const { t } = useWords();
  const go = useGo();
  const label = t('messages.unreadIn', { screen: t(`screens.${name}`), total: count ?? 0 });
  return (
    <Counted count={count}>
      <IconButton icon={MEMBER_MENU[name]} label={label} onPress={() => go.to(name)} />
    </Counted>
  );
}

export function Today() {
  const { t } = useWords();
  const go = useGo();
  const workday = useWorkday();
  const unread = useUnread();
  return (
    <Screen bare>
      <Greeting isRefreshing={workday.status === 'loading'}>
        <InboxButton name="Announcements" count={unread.Announcements} />
        <InboxButton name="Notices" count={unread.Notices} />
      </Greeting>
      <Loaded live={workday}>{(day) => <WorkPanel {...day} />}</Loaded>
      <Button
        kind="filled"
        icon="scan"
        label={t(workday.data?.open ? 'today.scanOut' : 'today.scanIn')}
        onPress={() => go.to('Scan')}
      />
      {workday.data && <ShiftCards {...workday.data} />}
      <NoticeOffer />
      <Panel>
        <TileMenu menu={MEMBER_MENU} />
      </Panel>
    </Screen>
  );
}
