import { kioskInput } from '@tallydoor/functions/domain/inputs/kiosks';
import { KIOSK_SILENCE } from '@tallydoor/functions/domain/kioskCode';
import { SECOND } from '@tallydoor/functions/domain/time';
import { sortBy } from 'es-toolkit';
import { mapLive } from '../../utils/live';
import { byName } from '../../utils/search';
import {
  useGo,
  useLive,
  useMembership,
  useNow,
  useRecordAction,
  useRecordForm,
  useReply,
} from '../common';

function statusOf(kiosk, now) {
  if (kiosk.revoked) return 'revoked';
  if (!kiosk.paired_at) return 'unpaired';
  return now - kiosk.last_seen < KIOSK_SILENCE ? 'online' : 'offline';
}

export function useKiosks() {
  const now = useNow();
  return mapLive(useLive(useMembership().sources.all('kiosks')), (kiosks) =>
    sortBy(
      byName(kiosks, ({ label }) => label),
      ['revoked'],
    ).map((kiosk) => ({ ...kiosk, status: statusOf(kiosk, now) })),
  );
}

export function useKioskForm(kiosk) {
  const go = useGo();
  const { soleBranchId } = useMembership();
  const form = useRecordForm({
    callable: 'saveKiosk',
    schema: kioskInput,
    values: { branch_id: soleBranchId, ...kiosk },
    onSaved: kiosk.id ? undefined : (_, { id }) => go.instead('PairingCode', { id }),
  });
  return {
    form,
    revoke: useRecordAction('revokeKiosk', kiosk, { texts: 'kiosk.revoke', thenBack: true }),
  };
}

export function usePairingCode(kiosk) {
  const now = useNow(SECOND);
  return mapLive(
    useReply('issuePairingCode', { id: kiosk.id }),
    ({ code, issued_at, expires_at }) => ({
      code: `${code.slice(0, 4)}-${code.slice(4)}`,
      timeLeft: expires_at - now,
      lifetime: expires_at - issued_at,
      isUsed: kiosk.paired_at >= issued_at,
    }),
  );
}
