import { useLook, useMembership, useWords } from '../../hooks/common';
import { Segments } from '../common';
import { Field } from './Field';
import { SelectInput } from './SelectInput';

/** `none` is the label for choosing nothing, where that is a choice. */
function Select({ options, none, value, ...input }) {
  const { t } = useWords();
  const chosen = options.find((option) => option.value === value);
  const blank = none || !chosen ? [{ value: '', label: none ?? t('common.choose') }] : [];
  return (
    <SelectInput
      {...input}
      options={[...blank, ...options]}
      value={chosen?.value ?? ''}
      text={chosen?.label ?? none}
    />
  );
}

export function SelectField({ hint, ...select }) {
  return (
    <Field label={select.label} error={select.error} hint={hint}>
      <Select {...select} />
    </Field>
  );
}

export function SegmentsField({ hint, error, ...segments }) {
  return (
    <Field label={segments.label} error={error} hint={hint}>
      <Segments {...segments} />
    </Field>
  );
}

export const namedOptions = (records) =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export function BranchField(field) {
  const { t } = useWords();
  return (
    <SelectField
      label={t('common.branch')}
      options={namedOptions(useMembership().branches)}
      {...field}
    />
  );
}

/** Narrows a list to one branch. A company with a single branch has no use for it. */
export function BranchFilter(select) {
  const { t } = useWords();
  const { colors } = useLook();
  const { branches } = useMembership();
  if (branches.length < 2) return null;
  return (
    <Select
      {...select}
      label={t('common.branch')}
      none={t('common.allBranches')}
      options={namedOptions(branches)}
      style={{ minHeight: 48, backgroundColor: colors.panel }}
    />
  );
}
