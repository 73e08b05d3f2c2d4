import { SPACE } from '../../constants/theme';
import { useGo, useWords } from '../../hooks/common';
import { useForgottenCheckOut } from '../../hooks/staff/useSessionForm';
import { checkInPills, checkOutPills } from '../../utils/sessionPills';
import { Button, Callout, IconTile, Panel, Pills, Stack, Text } from '../common';

function ForgottenOffer({ session }) {
  const { t } = useWords();
  return (
    <Callout tone="warning" message={t('corrections.forgot.message')}>
      <Button {...useForgottenCheckOut(session)} />
    </Callout>
  );
}

export function Confirmation({ answer }) {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const { action, time, branch, session, worked_minutes: worked } = answer.standing ?? answer;
  const isIn = action === 'check_in';

  return (
    <>
      {answer.standing && (
        <Callout tone="warning" {...t('scan.ignored', { returnObjects: true })} />
      )}
      <Panel pad="page" style={{ marginTop: SPACE.lg }}>
        <Stack role="alert" accessible aria-live="assertive" align="center" gap="sm">
          <IconTile
            name={isIn ? 'checkmark-circle' : 'log-out'}
            tone={isIn ? 'success' : 'info'}
            size={96}
          />
          <Text type="title" align="center" style={{ marginTop: SPACE.md }}>
            {t(`scan.${action}`)}
          </Text>
          <Text type="timer">{format.clock(time)}</Text>
          <Text color="secondary" align="center">
            {isIn ? branch : t('scan.workedAt', { branch, worked: format.duration(worked) })}
          </Text>
          <Pills justify="center" pills={(isIn ? checkInPills : checkOutPills)(session, words)} />
        </Stack>
      </Panel>
      {session.doubtful_check_out && <ForgottenOffer session={session} />}
      <Button kind="filled" label={t('common.done')} onPress={() => go.to('Today')} />
    </>
  );
}
