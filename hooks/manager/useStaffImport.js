import {
  importChoicesInput,
  INVITATIONS_PER_CALL,
  ROWS_PER_IMPORT,
} from '@tallydoor/functions/domain/inputs/staffImport';
import { changesPay } from '@tallydoor/functions/domain/staffList/applyRow';
import { foldText } from '@tallydoor/functions/domain/text';
import { keyBy, partition, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { newId } from '../../services/device.service';
import { pickDocument } from '../../services/pickers.service';
import { showToast } from '../../utils/toast';
import {
  PATIENTLY,
  useAction,
  useBatches,
  useCall,
  useForm,
  useMembership,
  useToday,
  useWords,
} from '../common';

export function useInvitations() {
  const { t } = useWords();
  const batches = useBatches();
  const action = useAction(async (ids) => {
    const results = await batches.send('inviteMembers', ids, INVITATIONS_PER_CALL, (part) => ({
      member_ids: part,
    }));
    const [sent, failed] = partition(results, (result) => result === 'sent');
    if (failed.length === 0) showToast('success', t('staffImport.invited', { count: sent.length }));
    else {
      showToast('warning', t('staffImport.notInvited', { count: failed.length }), {
        message: t(`refusals.${failed[0]}`),
      });
    }
  });
  return { ...action, progress: batches.progress };
}

/** The chosen file, as the server reads it. */
export function useListFile() {
  const { language } = useWords();
  const call = useCall();
  const [list, setList] = useState(null);
  const read = useAction(async (file, fields) => {
    const chosen = file ?? (await pickDocument());
    if (!chosen) return;
    setList({
      file: chosen,
      ...(await call('previewStaffList', { data: chosen.data, fields, language }, PATIENTLY)),
    });
  });

  function assign(index, field) {
    const others = list.columns.map((column) => (column.field === field ? null : column.field));
    read.onPress(list.file, Object.assign(others, { [index]: field }));
  }
  return { list, assign, choose: read };
}

/** What importing the rows would do to the company as it stands. */
function forecast(rows, { members, branches, today }) {
  const byEmail = keyBy(members, ({ email }) => email);
  const known = rows.filter(({ email }) => byEmail[email]);
  const branchIds = new Map(branches.map(({ id, name }) => [foldText(name), id]));
  const named = uniqBy(rows.map(({ branch }) => branch).filter(Boolean), foldText);
  return {
    branchIds,
    known: known.length,
    payChanges: known.filter((row) => changesPay(byEmail[row.email], row, today)).length,
    newBranches: named.filter((name) => !branchIds.has(foldText(name))),
  };
}

export function useImportForm(rows, members) {
  const { branches } = useMembership();
  const call = useCall();
  const today = useToday();
  const batches = useBatches();
  const [results, setResults] = useState(null);
  const plan = useMemo(
    () => forecast(rows, { members, branches, today }),
    [rows, members, branches, today],
  );

  const form = useForm({
    schema: importChoicesInput(plan.payChanges > 0),
    initialValues: { pay_from: '', add_branches: true },
    asksBeforeLeaving: false,
    async onSubmit({ pay_from, add_branches: addsBranches }) {
      const branchIds = new Map(plan.branchIds);
      for (const name of addsBranches ? plan.newBranches : []) {
        const id = newId();
        await call('saveBranch', { id, name });
        branchIds.set(foldText(name), id);
      }
      const placed = rows.map((row) => ({
        ...row,
        branch_id: branchIds.get(foldText(row.branch ?? '')),
      }));
      const outcomes = await batches.send('importStaff', placed, ROWS_PER_IMPORT, (part) => ({
        rows: part,
        pay_from,
      }));
      setResults(rows.map((row, index) => ({ ...row, ...outcomes[index] })));
    },
  });
  return { form, plan, results, progress: batches.progress };
}
