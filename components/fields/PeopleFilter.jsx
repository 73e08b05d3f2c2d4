import { useMembership, useWords } from '../../hooks/common';
import { FieldPair } from './Field';
import { BranchFilter } from './SelectField';
import { SearchBox } from './TextField';

export function PeopleFilter({ filter }) {
  const { t } = useWords();
  const { branches } = useMembership();
  return (
    <FieldPair>
      <SearchBox label={t('common.search')} {...filter.query} />
      {branches.length > 1 && <BranchFilter {...filter.branch} />}
    </FieldPair>
  );
}
