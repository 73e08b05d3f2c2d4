import { Button } from '../../components/common';
import { Loaded, Screen } from '../../components/layout';
import { Greeting } from '../../components/today/Greeting';
import { WorkPanel } from '../../components/today/WorkPanel';
import { useGo, useWords } from '../../hooks/common';
import { useWorkday } from '../../hooks/staff/useWorkday';

export function Today() {
  const { t } = useWords();
  const go = useGo();
  const workday = useWorkday();
  return (
    <Screen bare>
      <Greeting isRefreshing={workday.status === 'loading'} />
      <Loaded live={workday}>{(day) => <WorkPanel {...day} />}</Loaded>
      <Button
        kind="filled"
        icon="scan"
        label={t(workday.data?.open ? 'today.scanOut' : 'today.scanIn')}
        onPress={() => go.to('Scan')}
      />
    </Screen>
  );
}
