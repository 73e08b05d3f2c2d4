import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { difference, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { SPACE } from '../../constants/theme';
import { useWords } from '../../hooks/common';
import { useActiveMembers, useDirectory, usePeopleFilter } from '../../hooks/manager/usePeople';
import { Button, CheckRow, Sheet, Stack } from '../common';
import { Field } from './Field';
import { LookupField } from './LookupField';
import { PeopleFilter } from './PeopleFilter';
import { PickerBox } from './PickerSheet';

function PeopleSheet({ label, people, value, onChange, onClose }) {
  const { t, format } = useWords();
  const filter = usePeopleFilter(people, useRoute().params?.branch);
  const shown = filter.people.data ?? [];
  const shownIds = shown.map(({ id }) => id);
  const chosen = new Set(value);
  const hasAll = shownIds.every((id) => chosen.has(id));

  return (
    <Sheet tall title={label} onClose={onClose}>
      <Stack style={{ paddingHorizontal: SPACE.lg }}>
        <PeopleFilter filter={filter} />
      </Stack>
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <CheckRow
            icon="people"
            title={t('common.selectAll', { total: shown.length })}
            checked={hasAll && shown.length > 0}
            onPress={() => onChange((hasAll ? difference : union)(value, shownIds))}
          />
        }
        renderItem={({ item: { id, name, branch_id: branchId } }) => (
          <CheckRow
            person={name}
            title={name}
            detail={format.branch(branchId)}
            checked={chosen.has(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        )}
      />
      <Stack pad="lg">
        <Button kind="filled" label={t('common.done')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

export function PeopleField({ error, ...choice }) {
  const { t } = useWords();
  const people = useActiveMembers();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('screens.StaffList');
  const count = choice.value.length;
  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        text={count > 0 && t('common.people', { count })}
        icon="people"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeopleSheet label={label} people={people} onClose={() => setIsOpen(false)} {...choice} />
      )}
    </Field>
  );
}

export function PersonField({ anyone, ...field }) {
  const { t } = useWords();
  const members = useDirectory().data ?? [];
  const options = members
    .filter(({ id, active }) => anyone || active || id === field.value)
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));
  const everyone = anyone ? [{ value: '', label: t('common.everyone') }] : [];
  return <LookupField label={t('common.person')} options={[...everyone, ...options]} {...field} />;
}
