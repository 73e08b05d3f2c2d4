import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Icon, IconButton, Text } from '../common';
import { Field, useFieldBox } from './Field';

const LITERAL = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...LITERAL, inputMode: 'email', autoComplete: 'email' },
  password: { ...LITERAL, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...LITERAL, secureTextEntry: true, autoComplete: 'new-password' },
  mailedCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  pairingCode: { ...LITERAL, autoCapitalize: 'characters', autoComplete: 'off' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The decimal keypads have no minus sign.
  signed: { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }) },
  paragraphs: { multiline: true, textAlignVertical: 'top' },
  search: { ...LITERAL, inputMode: 'search' },
};

function InputBox({
  kind,
  label,
  value,
  onChange,
  onSubmit,
  error,
  before,
  after,
  style,
  ...props
}) {
  const { colors, dark } = useLook();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBox({ error, isFocused }), style]}>
      {before}
      <TextInput
        {...KINDS[kind]}
        {...props}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          minHeight: kind === 'paragraphs' ? 104 : SIZE.touch,
          paddingVertical: SPACE.md,
          // Safari zooms in on a smaller input.
          fontSize: TYPE.body.fontSize + 1,
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {after}
    </View>
  );
}

export function TextField({ optional, hint, unit, ...input }) {
  const after = unit && <Text color="muted">{unit}</Text>;
  return (
    <Field label={input.label} error={input.error} optional={optional} hint={hint}>
      <InputBox after={after} {...input} />
    </Field>
  );
}

export function PasswordField({ isNew, ...field }) {
  const { t } = useWords();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...field}
      kind={isNew ? 'newPassword' : 'password'}
      label={t(isNew ? 'account.newPassword' : 'account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isShown}
      after={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={t(isShown ? 'common.hide' : 'common.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function SearchBox({ label, ...input }) {
  const { colors } = useLook();
  return (
    <InputBox
      {...input}
      kind="search"
      label={label}
      placeholder={label}
      before={<Icon name="search" color="muted" />}
      style={{ minHeight: 48, backgroundColor: colors.panel }}
    />
  );
}
