import { datesOfMonth } from '@tallydoor/functions/domain/calendar';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Inline, Stack, Text, TitledPanel } from '../common';

const HEIGHT = 160;
const STEP = 240;

function Key({ color, label }) {
  return (
    <Inline gap="xs">
      <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color }} />
      <Text type="small" color="secondary">
        {label}
      </Text>
    </Inline>
  );
}

/** Each day's worked hours, as a thin bar in front of its planned ones. */
export function HoursChart({ month, days }) {
  const { t, format } = useWords();
  const { colors, tones } = useLook();
  const dates = datesOfMonth(month);
  const longest = Math.max(
    2 * STEP,
    ...Object.values(days).flatMap(({ worked = 0, planned = 0 }) => [worked, planned]),
  );
  const top = Math.ceil(longest / STEP) * STEP;
  const at = (minutes) => ({ position: 'absolute', bottom: (minutes / top) * HEIGHT });
  const inks = { planned: tones.leave.border, worked: tones.accent.ink };
  const bar = (figure, date, width) => (
    <View
      style={{
        ...at(0),
        width,
        height: ((days[date]?.[figure] ?? 0) / top) * HEIGHT,
        borderRadius: 2,
        backgroundColor: inks[figure],
      }}
    />
  );
  const label = (text, style) => (
    <Text
      type="tiny"
      color="muted"
      allowFontScaling={false}
      style={[{ position: 'absolute' }, style]}
    >
      {text}
    </Text>
  );

  return (
    <TitledPanel icon="bar-chart" tone="accent" title={t('stats.chart')}>
      <View
        accessible
        role="img"
        aria-label={t('stats.chartLabel')}
        style={{ height: HEIGHT, marginTop: SPACE.sm, marginLeft: 34, marginBottom: SPACE.lg }}
      >
        {range(0, top + 1, STEP).map((minutes) => (
          <View
            key={minutes}
            style={{ ...at(minutes), width: '100%', height: 1, backgroundColor: colors.line }}
          >
            {label(format.duration(minutes), { left: -34, top: -7 })}
          </View>
        ))}
        <Inline grow gap={null} align="stretch">
          {dates.map((date, index) => (
            <Stack key={date} grow align="center">
              {bar('planned', date, '82%')}
              {bar('worked', date, '42%')}
              {index % 7 === 0 && label(index + 1, { bottom: -18, width: 20, textAlign: 'center' })}
            </Stack>
          ))}
        </Inline>
      </View>
      <Inline gap="lg" justify="center">
        <Key color={inks.worked} label={t('stats.worked')} />
        <Key color={inks.planned} label={t('stats.planned')} />
      </Inline>
    </TitledPanel>
  );
}
