import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { SPACE } from '../../constants/theme';
import { useWords } from '../../hooks/common';
import { search } from '../../utils/search';
import { CheckRow, Row, Sheet, Stack } from '../common';
import { Field } from './Field';
import { PickerBox } from './PickerSheet';
import { SearchBox } from './TextField';

function LookupSheet({ label, options, value, onChoose, onClose }) {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  return (
    <Sheet tall title={label} onClose={onClose}>
      <Stack style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }}>
        <SearchBox autoFocus label={t('common.search')} value={query} onChange={setQuery} />
      </Stack>
      <FlashList
        data={search(options, query, (option) => `${option.label} ${option.detail ?? ''}`)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Row icon="search" title={t('common.noMatch.title')} />}
        renderItem={({ item }) => (
          <CheckRow
            role="radio"
            title={item.label}
            detail={item.detail}
            checked={item.value === value}
            onPress={() => onChoose(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

/** A choice from a list that is too long to scroll through. */
export function LookupField({ label, hint, error, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const close = () => setIsOpen(false);

  function choose(next) {
    onChange(next);
    close();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox label={label} text={chosen?.label} error={error} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <LookupSheet
          label={label}
          options={options}
          value={value}
          onChoose={choose}
          onClose={close}
        />
      )}
    </Field>
  );
}
