import { BREAK_MODES } from '@tallydoor/functions/domain/shifts';
import { SPACE } from '../../constants/theme';
import { useWords } from '../../hooks/common';
import { CheckRow, Stack } from '../common';
import { ClockRangeFields, Field, SegmentsField, SelectField, TextField } from '../fields';

/** What a template and a shift have in common. */
export function PatternFields({ form }) {
  const { t, options } = useWords();
  const { start, end, break_minutes: breakMinutes } = form.values;
  const mode = form.field('break_mode');
  return (
    <>
      <SegmentsField
        label={t('common.type')}
        options={options('shifts.types')}
        {...form.field('type')}
      />
      <ClockRangeFields
        form={form}
        endHint={end && end <= start ? t('shifts.nextDay') : undefined}
      />
      <TextField
        kind="whole"
        label={t('shifts.break')}
        unit={t('common.units.minutes')}
        {...form.field('break_minutes')}
      />
      {Number(breakMinutes) > 0 && (
        <Field label={t('shifts.breakMode')} error={mode.error}>
          <Stack
            role="radiogroup"
            aria-label={t('shifts.breakMode')}
            style={{ marginHorizontal: -SPACE.lg }}
          >
            {BREAK_MODES.map((name) => (
              <CheckRow
                key={name}
                role="radio"
                checked={mode.value === name}
                onPress={() => mode.onChange(name)}
                {...t(`shifts.breakModes.${name}`, { returnObjects: true })}
              />
            ))}
          </Stack>
        </Field>
      )}
    </>
  );
}

export function TemplateField({ templates, ...field }) {
  const { t } = useWords();
  const options = templates.map(({ id, name, start, end }) => ({
    value: id,
    label: `${name} · ${start}–${end}`,
  }));
  return <SelectField label={t('screens.TemplateEdit')} options={options} {...field} />;
}
