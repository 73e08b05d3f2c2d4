import { unpackPerson } from '@tallydoor/functions/domain/pageFormat';
import { useMemo, useState } from 'react';
import { mapLive } from '../../utils/live';
import { byName, search } from '../../utils/search';
import { useMembership } from '../common';
import { useEntries } from './useEntries';

/** Everyone who is or was in the company, by name, without their pay. */
export const useDirectory = () =>
  useEntries(useMembership().sources.all('directory'), unpackPerson, byName);

export const useActiveMembers = () =>
  mapLive(useDirectory(), (members) => members.filter((member) => member.active));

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
