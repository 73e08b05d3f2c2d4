import { compareVersions } from 'compare-versions';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accountChanged } from '../../redux/sessionSlice';
import { identifyInCrashReports, reportError } from '../../services/crashReports.service';
import { appVersion, whileInFront } from '../../services/device.service';
import { forgetFiles } from '../../services/files.service';
import { scheduleReminders } from '../../services/reminders.service';
import { sourcesFor } from '../../services/sources.service';
import { combineLive } from '../../utils/live';
import { byName } from '../../utils/search';
import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useCall } from './useCall';
import { useLive } from './useLive';
import { useOnline } from './useOnline';

/** The same call sets this device's clock by the server's. */
function useIsOutdated() {
  const call = useCall();
  const isOnline = useOnline();
  const [minimum, setMinimum] = useState('0');
  useEffect(
    () =>
      whileInFront(() =>
        call('getServerStatus').then((status) => setMinimum(status.minimum_app_version), noop),
      ),
    [call, isOnline],
  );
  return compareVersions(appVersion(), minimum) < 0;
}

function useLiveMembership(account) {
  const sources = useMemo(() => (account?.companyId ? sourcesFor(account) : null), [account]);
  const live = combineLive({
    company: useLive(sources?.company()),
    me: useLive(sources?.member(account.memberId)),
    branches: useLive(sources?.branches()),
  });
  const { company, me, branches } = live.data ?? {};

  const membership = useMemo(() => {
    if (!me) return undefined;
    const names = new Map(branches.map(({ id, name }) => [id, name]));
    const open = byName(branches.filter((branch) => !branch.closed));
    return {
      company,
      me,
      sources,
      isManager: me.role === 'manager',
      branches: open,
      soleBranchId: open.length === 1 ? open[0].id : '',
      branchName: (id) => names.get(id),
    };
  }, [company, me, branches, sources]);
  return { ...live, data: membership };
}

function stageOf(account, membership, wasKiosk) {
  if (!account) return wasKiosk ? 'unpaired' : 'signedOut';
  if (account.isKiosk) return 'kiosk';
  if (!account.isConfirmed) return 'unconfirmed';
  if (!account.companyId) return 'withoutCompany';
  if (membership.status === 'denied') return 'shutOut';
  return membership.data ? 'member' : 'starting';
}

/** Follows who is signed in, and names the `stage` that decides which screens exist. */
export function useSession() {
  const { backend } = useAdapters();
  const dispatch = useDispatch();
  const account = useAccount();
  const isKnown = useSelector((state) => state.session.isKnown);
  const wasKiosk = useSelector((state) => state.session.wasKiosk);
  const membership = useLiveMembership(account);
  const isOutdated = useIsOutdated();
  const stage = isKnown ? stageOf(account, membership, wasKiosk) : 'starting';

  useEffect(
    () => backend.watchAccount((next) => dispatch(accountChanged(next))),
    [backend, dispatch],
  );
  useEffect(() => {
    identifyInCrashReports(account?.uid);
  }, [account]);
  useEffect(() => {
    if (stage !== 'signedOut' && stage !== 'shutOut') return;
    forgetFiles();
    scheduleReminders([]).catch(reportError);
  }, [stage]);
  useEffect(() => {
    // The login may have been revoked or moved to another company. A new token tells which.
    if (stage === 'shutOut') backend.refreshToken({ force: true }).catch(noop);
  }, [backend, stage]);

  return { stage: isOutdated ? 'outdated' : stage, membership };
}
