import { MINUTE, SECOND } from '@tallydoor/functions/domain/time';
import { Divider } from 'react-native-paper';
import { useIsCramped, useNow, useWords } from '../../hooks/common';
import { stopwatch } from '../../utils/formats';
import { statusPill } from '../../utils/statusLooks';
import { Figures, Inline, Panel, Pill, Stack, Text } from '../common';

/** A component of its own, so that nothing else is drawn again each second. */
function Timer({ closedMinutes, open }) {
  const now = useNow(open ? SECOND : MINUTE);
  const running = open ? Math.max(0, now - open.check_in) : 0;
  return (
    <Text type={useIsCramped() ? 'title' : 'timer'} role="timer">
      {stopwatch(closedMinutes * MINUTE + running)}
    </Text>
  );
}

export function WorkPanel({ open, sessions, worked }) {
  const { t, format } = useWords();
  return (
    <Panel>
      <Inline justify="space-between" wrap>
        <Pill {...statusPill(t, open ? 'working' : 'off')} />
        {open && (
          <Text type="detail" color="secondary">
            {t('today.since', {
              branch: format.branch(open.branch_id),
              time: format.clock(open.check_in),
            })}
          </Text>
        )}
      </Inline>
      <Stack>
        <Text type="detail" color="muted">
          {t('today.workedToday')}
        </Text>
        <Timer closedMinutes={worked.day} open={open} />
      </Stack>
      <Divider bold />
      <Figures
        figures={[
          {
            label: t('today.firstIn'),
            value: sessions[0] ? format.clock(sessions[0].check_in) : '–',
          },
          { label: t('today.thisWeek'), value: format.duration(worked.week) },
          { label: t('today.thisMonth'), value: format.duration(worked.month) },
        ]}
      />
    </Panel>
  );
}
