import { Picker } from '@react-native-picker/picker';
import { useLook } from '../../hooks/common';
import { PickerSheet } from './PickerSheet';

export function SelectInput({ options, value, onChange, ...box }) {
  const { colors } = useLook();
  return (
    <PickerSheet {...box}>
      <Picker
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        itemStyle={{ color: colors.text }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </PickerSheet>
  );
}
