import { AuditList } from '../../components/audit/AuditList';
import { useSubject } from '../../hooks/common';

export function Changes() {
  const subject = useSubject();
  return <AuditList memberId={subject.id} subtitle={subject.otherName} />;
}
