import { isDate } from '@tallydoor/functions/domain/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { ChosenValue, useFieldBox } from './Field';

/** The browser's own input. It spells dates its own way, so ours covers it until it is in use. */
export function MomentInput({ mode, label, value, onChange, error }) {
  const { format } = useWords();
  const { colors } = useLook();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={useFieldBox({ error, isFocused })}>
      {!isFocused && (
        <ChosenValue
          icon={mode === 'date' ? 'calendar' : 'time'}
          text={mode === 'date' && isDate(value) ? format.date(value, 'full') : value}
        />
      )}
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          paddingInline: SPACE.md,
          border: 0,
          outline: 0,
          background: 'none',
          opacity: Number(isFocused),
          font: `${TYPE.body.fontSize + 1}px -apple-system, "Segoe UI", Roboto, Arial, sans-serif`,
          color: colors.text,
        }}
      />
    </View>
  );
}
