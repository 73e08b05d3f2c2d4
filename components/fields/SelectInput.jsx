import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChosenValue, useFieldBox } from './Field';

/** The system's own drop-down, laid unseen over a box in our look. */
export function SelectInput({ label, options, value, onChange, text, error, style }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBox({ error, isFocused }), style]}>
      <ChosenValue text={text} />
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, { opacity: 0 }]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}
