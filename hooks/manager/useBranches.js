import { branchInput } from '@tallydoor/functions/domain/inputs/company';
import { refuse } from '@tallydoor/functions/domain/refusal';
import { findPosition, positionPermission } from '../../services/position.service';
import { mapLive } from '../../utils/live';
import { useAction, useLive, useMembership, useRecordAction, useRecordForm } from '../common';

export function useBranches() {
  const { branches, sources } = useMembership();
  return mapLive(useLive(sources.branches()), () => branches);
}

export function useBranchForm(branch) {
  const values = { ...branchInput.omit(['id']).getDefault(), ...branch };
  const form = useRecordForm({ callable: 'saveBranch', schema: branchInput, values });

  const here = useAction(async () => {
    if ((await positionPermission.request()).status !== 'granted') refuse('position-denied');
    const { lat, lng } = await findPosition();
    form.set('lat', lat);
    form.set('lng', lng);
  });
  return {
    form,
    here,
    close: useRecordAction('closeBranch', branch, { texts: 'branches.close', thenBack: true }),
  };
}
