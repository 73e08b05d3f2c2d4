import { uniqBy, xor } from 'es-toolkit';
import {
  Button,
  CheckRow,
  IconButton,
  Inline,
  Progress,
  RowPanel,
  Stack,
} from '../../components/common';
import { CorrectionRow } from '../../components/corrections/CorrectionRow';
import { ListScreen } from '../../components/layout';
import { SPACE } from '../../constants/theme';
import { useGo, useLive, useMembership, useWords } from '../../hooks/common';
import { useReview } from '../../hooks/manager/useReview';
import { dotted } from '../../utils/formats';
import { timesWords } from '../../utils/planWords';
import { checkInPills, checkOutPills } from '../../utils/sessionPills';

function SessionRow({ session, isChosen, onToggle }) {
  const words = useWords();
  const { t, format } = words;
  const { sources } = useMembership();
  const go = useGo();
  const { member_id: member, date, unreviewed_overtime: overtime } = session;
  const name = useLive(sources.member(member)).data?.name ?? '…';
  const flags = {
    ...session,
    late_minutes: 0,
    overtime_minutes: overtime,
  };
  return (
    <Inline gap={null} style={{ paddingRight: SPACE.md }}>
      <Stack grow>
        <CheckRow
          title={name}
          detail={dotted(format.date(date), timesWords(session, words))}
          pills={uniqBy(
            [...checkInPills(flags, words), ...checkOutPills(flags, words)].filter(Boolean),
            ({ label }) => label,
          )}
          checked={isChosen}
          onPress={onToggle}
        />
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={dotted(t('screens.Day'), name, format.date(date))}
        onPress={() => go.to('Day', { member, date })}
      />
    </Inline>
  );
}

export function Review() {
  const { t } = useWords();
  const { items, sessionIds, chosen, choose, accept, progress } = useReview();
  const hasAll = chosen.length === sessionIds.length;
  const controls = sessionIds.length > 0 && (
    <>
      <RowPanel>
        <CheckRow
          title={t('common.selectAll', { total: sessionIds.length })}
          detail={t('corrections.acceptHint')}
          checked={hasAll}
          onPress={() => choose(hasAll ? [] : sessionIds)}
        />
      </RowPanel>
      <Progress progress={progress} />
      <Button
        kind="filled"
        label={t('corrections.accept', { count: chosen.length })}
        disabled={chosen.length === 0}
        {...accept}
      />
    </>
  );
  return (
    <ListScreen
      live={items}
      controls={controls}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        ...t('corrections.reviewEmpty', { returnObjects: true }),
      }}
      renderRow={({ id, request, session }) =>
        request ? (
          <CorrectionRow request={request} />
        ) : (
          <SessionRow
            session={session}
            isChosen={chosen.includes(id)}
            onToggle={() => choose(xor(chosen, [id]))}
          />
        )
      }
    />
  );
}
