import { useMemo, useState } from 'react';
import { mapLive } from '../../utils/live';
import { search } from '../../utils/search';
import { useNamed } from '../common';

export const useActiveMembers = () =>
  mapLive(useNamed('members'), (members) => members.filter((member) => member.active));

/** The search box and branch choice above a list of people, and the people that they leave. */
export function usePeopleFilter(people, firstBranchId = '') {
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState(firstBranchId);
  const data = useMemo(() => {
    const inBranch = people.data?.filter((person) => !branchId || person.branch_id === branchId);
    return inBranch && search(inBranch, query, ({ name, email = '' }) => `${name} ${email}`);
  }, [people.data, query, branchId]);

  return {
    query: { value: query, onChange: setQuery },
    branch: { value: branchId, onChange: setBranchId },
    isActive: Boolean(query || branchId),
    people: { ...people, data },
  };
}
