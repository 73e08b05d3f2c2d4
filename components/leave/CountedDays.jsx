import { useWords } from '../../hooks/common';
import { Callout, CheckRow, Panel, RowPanel, Section, Text } from '../common';
import { SwitchField } from '../fields';

/** The days that a request counts, which the form's `ticks` overrule, and the balance after it. */
export function CountedDays({ outlook: { days, drawn, balances }, form, mayOverdraw }) {
  const { t, format } = useWords();
  const { ticks } = form.values;
  const toggle = ({ date, taken }) =>
    form.set('ticks', [
      ...ticks.filter((tick) => tick.date !== date),
      { date, counted: taken === 0 },
    ]);
  const overdraft = form.field('allow_overdraft');

  return (
    <Section title={t('leave.countedDays')} aside={<Text type="label">{format.days(drawn)}</Text>}>
      {balances.map(({ year, left }) => (
        <Callout
          key={year}
          tone={left < 0 ? 'warning' : 'info'}
          message={t(left < 0 ? 'leave.overBy' : 'leave.leftAfter', {
            year,
            days: format.days(Math.abs(left)),
          })}
        />
      ))}
      {drawn === 0 && <Callout tone="warning" message={t('leave.nothingCounted')} />}
      <RowPanel>
        {days.map((day) => (
          <CheckRow
            key={day.date}
            title={format.date(day.date)}
            detail={day.taken > 0 ? format.duration(day.taken) : t('leave.notCounted')}
            checked={day.taken > 0}
            onPress={() => toggle(day)}
          />
        ))}
      </RowPanel>
      {mayOverdraw &&
        (balances.some(({ left }) => left < 0) || overdraft.error || overdraft.value) && (
          <Panel>
            <SwitchField label={t('leave.allowOverdraft')} {...overdraft} />
          </Panel>
        )}
    </Section>
  );
}
