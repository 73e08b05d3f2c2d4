import { isWhollyCovered } from '@tallydoor/functions/domain/hours/leaveCover';
import { useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { breakWords, leaveWhen } from '../../utils/planWords';
import { planLook } from '../../utils/statusLooks';
import { Icon, Inline, Panel, Row, RowPanel, Stack, Text, useTint } from '../common';

function ShiftCard({ type, heading, title, detail }) {
  const { tone, icon } = planLook(type);
  return (
    <Panel style={useTint(tone)}>
      <Inline gap="lg">
        <Icon name={icon} color={tone} size={28} />
        <Stack grow>
          <Text type="detail" color={tone}>
            {heading}
          </Text>
          <Text type="title" color={tone}>
            {title}
          </Text>
          <Text type="detail" color={tone}>
            {detail}
          </Text>
        </Stack>
      </Inline>
    </Panel>
  );
}

/** The day's leave and shifts, or else the next shift. */
export function ShiftCards({ plan: { shifts, leave }, next }) {
  const words = useWords();
  const { t, format } = words;
  if (shifts.length + leave.length === 0) {
    const when = next && `${format.date(next.date)}, ${format.span(next)}`;
    return (
      <RowPanel>
        {next ? (
          <Row
            {...planLook(next.type)}
            title={t('today.noShiftToday')}
            detail={t('today.nextShift', { when })}
          />
        ) : (
          <Row icon="calendar" title={t('shifts.none.title')} detail={t('shifts.none.message')} />
        )}
      </RowPanel>
    );
  }
  return [
    ...leave.map((entry) => (
      <ShiftCard
        key={entry.id}
        type="leave"
        heading={t('common.statuses.leave')}
        title={entry.type_name}
        detail={leaveWhen(entry, words)}
      />
    )),
    ...shifts
      .filter((shift) => !isWhollyCovered(shift, leave))
      .map((shift) => (
        <ShiftCard
          key={shift.id}
          type={shift.type}
          heading={dotted(t(`shifts.types.${shift.type}`), shift.name)}
          title={format.span(shift)}
          detail={dotted(format.branch(shift.branch_id), breakWords(shift, words))}
        />
      )),
  ];
}
