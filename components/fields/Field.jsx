import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import { CORNER, SIZE, SPACE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Icon, Inline, Stack, Text } from '../common';

/** A label above a control, and its error or hint below. */
export function Field({ label, optional, hint, error, children }) {
  const { t } = useWords();
  return (
    <Stack gap="xs">
      <Inline justify="space-between">
        <Text type="detail" color="secondary" style={{ flexShrink: 1 }}>
          {label}
        </Text>
        {optional && (
          <Text type="small" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </Inline>
      {children}
      {Boolean(error ?? hint) && (
        <Text type="small" color={error ? 'error' : 'muted'} role={error && 'alert'}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

export function useFieldBox({ error, isFocused }) {
  const { colors, tones } = useLook();
  const quiet = isFocused ? colors.text : colors.line;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: error ? tones.error.ink : quiet,
    backgroundColor: colors.page,
  };
}

/** The inside of a box that opens a picker. */
export function ChosenValue({ text, icon = 'chevron-down' }) {
  const { t } = useWords();
  return (
    <>
      <Text color={text ? 'text' : 'muted'} style={{ flex: 1 }}>
        {text || t('common.choose')}
      </Text>
      <Icon name={icon} size={16} color="muted" />
    </>
  );
}

/** Fields side by side, while there is room. */
export function FieldPair({ children }) {
  const flexBasis = 130 * useWindowDimensions().fontScale;
  return (
    <Inline wrap gap="md" align="flex-start">
      {Children.map(
        children,
        (field) => field && <Stack style={{ flexGrow: 1, flexBasis }}>{field}</Stack>,
      )}
    </Inline>
  );
}
