import { createContext, use } from 'react';

export const MembershipContext = createContext(null);

/** `{ company, me, isManager, branches, soleBranchId, branchName, sources }` */
export const useMembership = () => use(MembershipContext);
