import { useRoute } from '@react-navigation/native';
import { useLive } from './useLive';
import { useMembership } from './useMembership';

/** Whom a screen is about: the `member` that a manager opened it for, or else oneself. */
export function useSubject() {
  const { me, sources } = useMembership();
  const id = useRoute().params?.member ?? me.id;
  const member = useLive(sources.member(id));
  return { id, member, otherName: id === me.id ? undefined : member.data?.name };
}
