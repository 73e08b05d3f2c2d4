import { useMembership, usePaged, useWords } from '../../hooks/common';
import { auditWords } from '../../utils/auditWords';
import { dotted } from '../../utils/formats';
import { Row } from '../common';
import { ListScreen } from '../layout';

function AuditRow({ entry, showsMember }) {
  const words = useWords();
  const { t, format } = words;
  const [before, after] = [entry.before, entry.after].map((side) => auditWords(side, words));
  const lines = [
    before && t('audit.before', { text: before }),
    after && (before ? t('audit.after', { text: after }) : after),
    entry.reason && t('audit.because', { text: entry.reason }),
    dotted(entry.actor_name, format.moment(entry.at)),
  ];
  return (
    <Row
      icon="receipt"
      title={dotted(t(`audit.kinds.${entry.kind}`), showsMember && entry.member_name)}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}

/** The audit trail of one member, or with none of the whole company. */
export function AuditList({ memberId, ...screen }) {
  const { t } = useWords();
  return (
    <ListScreen
      {...screen}
      live={usePaged(useMembership().sources.audit(memberId))}
      empty={{ icon: 'receipt', ...t('audit.empty', { returnObjects: true }) }}
      renderRow={(entry) => <AuditRow entry={entry} showsMember={!memberId} />}
    />
  );
}
