import { round, sum, sumBy } from 'es-toolkit';
import { CORNER, SPACE } from '../../constants/theme';
import {
  useGo,
  useIsCramped,
  useIsDesk,
  useLook,
  useTimesheet,
  useWords,
} from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { DayBlocks } from '../calendar/DayBlocks';
import { DayLabel } from '../calendar/DayLabel';
import { Icon, Inline, Stack, Tappable, Text } from '../common';

/** A lead and seven days: side by side at a desk, and one above the other on a phone. */
function GridRow({ lead, dates, renderDay, roles: [leadRole, dayRole], style }) {
  const isDesk = useIsDesk();
  const isCramped = useIsCramped();
  const gap = isDesk ? SPACE.xs : 2;
  return (
    <Inline
      role="row"
      wrap={!isDesk}
      align="stretch"
      style={[{ gap, padding: isDesk ? SPACE.sm : SPACE.xs }, style]}
    >
      <Inline
        role={leadRole}
        justify="space-between"
        pad="sm"
        style={isDesk ? { width: 200 } : { width: '100%', paddingBottom: 2 }}
      >
        {lead}
      </Inline>
      {dates.map((date) => (
        <Stack key={date} role={dayRole} grow style={[{ gap }, isCramped && { minWidth: '48%' }]}>
          {isCramped && <DayLabel withWeekday date={date} />}
          {renderDay(date)}
        </Stack>
      ))}
    </Inline>
  );
}

function Lead({ title, minutes }) {
  const { format } = useWords();
  return (
    <>
      <Text type="label" numberOfLines={2} style={{ flexShrink: 1 }}>
        {title}
      </Text>
      <Text type="detail" color="muted">
        {format.duration(minutes)}
      </Text>
    </>
  );
}

export function RotaHeading({ dates, planned }) {
  const { t, format } = useWords();
  return (
    <GridRow
      roles={['columnheader', 'columnheader']}
      dates={useIsCramped() ? [] : dates}
      lead={
        planned ? (
          <Lead title={t('stats.planned')} minutes={sum(Object.values(planned))} />
        ) : (
          <Text type="label">{t('screens.StaffList')}</Text>
        )
      }
      renderDay={(date) => (
        <>
          <DayLabel withWeekday date={date} />
          {planned && (
            <Text type="tiny" color="muted" align="center">
              {t('common.duration.hours', {
                hours: format.number(round((planned[date] ?? 0) / 60, 1)),
              })}
            </Text>
          )}
        </>
      )}
    />
  );
}

/** Reads its own member's timesheet, so only the rows in view cost anything. */
export function RotaRow({ member, dates, branchId }) {
  const { t, format } = useWords();
  const { colors } = useLook();
  const go = useGo();
  const size = useIsDesk() ? 'narrow' : 'tiny';
  const timesheet = useTimesheet(member.id, dates[0], dates.at(-1)).data;
  const plannedOn = (date) => timesheet?.days[date]?.planned ?? 0;
  const open = ({ shift, leave }) =>
    shift ? go.to('ShiftEdit', { id: shift.id }) : go.to('LeaveDetail', { id: leave.id });
  const slot = {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.chip,
    backgroundColor: colors.page,
  };

  return (
    <GridRow
      roles={['rowheader', 'cell']}
      dates={dates}
      style={{ borderTopWidth: 1, borderColor: colors.line }}
      lead={<Lead title={member.name} minutes={sumBy(dates, plannedOn)} />}
      renderDay={(date) => (
        <>
          {timesheet && <DayBlocks timesheet={timesheet} date={date} size={size} onOpen={open} />}
          {plannedOn(date) === 0 && (
            <Tappable
              label={dotted(t('shifts.addShift'), member.name, format.date(date))}
              disabled={!timesheet}
              onPress={() => go.to('ShiftEdit', { member: member.id, date, branch: branchId })}
              style={slot}
            >
              {timesheet && <Icon name="add" size={16} color="muted" />}
            </Tappable>
          )}
        </>
      )}
    />
  );
}
