import { WEEKDAYS } from '@tallydoor/functions/domain/calendar';
import { xor } from 'es-toolkit';
import { CORNER, SIZE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Icon, Inline, Tappable, Text } from '../common';
import { Field } from './Field';

export function WeekdaysField({ value, onChange, ...field }) {
  const { format } = useWords();
  const { tones } = useLook();
  return (
    <Field {...field}>
      <Inline role="group" aria-label={field.label} gap="xs" wrap>
        {WEEKDAYS.map((weekday) => {
          const tone = value.includes(weekday) ? 'accent' : 'neutral';
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              label={format.weekday(weekday, 'weekdayName')}
              aria-checked={tone === 'accent'}
              onPress={() => onChange(xor(value, [weekday]).sort())}
              style={{
                minWidth: 64,
                minHeight: SIZE.touch,
                flexDirection: 'row',
                gap: 2,
                alignItems: 'center',
                justifyContent: 'center',
                borderRadius: CORNER.tile,
                borderWidth: 1,
                borderColor: tones[tone].border,
                backgroundColor: tones[tone].fill,
              }}
            >
              {tone === 'accent' && <Icon name="checkmark" size={14} color={tone} />}
              <Text type="detail" color={tone}>
                {format.weekday(weekday)}
              </Text>
            </Tappable>
          );
        })}
      </Inline>
    </Field>
  );
}
