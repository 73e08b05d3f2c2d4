import { Row, RowPanel, Section, TileMenu, TitledPanel } from '../../components/common';
import { Loaded, Screen } from '../../components/layout';
import { Greeting } from '../../components/today/Greeting';
import { MANAGER_MENUS } from '../../constants/destinations';
import { useGo, useMembership, useWords } from '../../hooks/common';
import { useSetUp } from '../../hooks/manager/useSetUp';
import { useWaiting } from '../../hooks/manager/useWaiting';

const GROUP_ICONS = {
  planning: 'calendar-number',
  inbox: 'mail',
  monthEnd: 'cash',
  company: 'business',
};

function SetUpSteps({ steps }) {
  const { t } = useWords();
  const go = useGo();
  if (steps.every((step) => step.isDone)) return null;
  return (
    <Section title={t('manage.setUp.title')}>
      <RowPanel>
        {steps.map(({ screen, icon, isDone }) => (
          <Row
            key={screen}
            title={t(`manage.setUp.${screen}.title`)}
            {...(isDone
              ? { icon: 'checkmark', tone: 'success', detail: t('common.done') }
              : {
                  icon,
                  tone: 'accent',
                  detail: t(`manage.setUp.${screen}.detail`),
                  onPress: () => go.to(screen),
                })}
          />
        ))}
      </RowPanel>
    </Section>
  );
}

export function Manage() {
  const { t } = useWords();
  const { company } = useMembership();
  const waiting = useWaiting();
  return (
    <Screen bare>
      <Greeting title={company.name} />
      <Loaded live={useSetUp()}>{(steps) => <SetUpSteps steps={steps} />}</Loaded>
      {Object.entries(MANAGER_MENUS).map(([group, menu]) => (
        <TitledPanel
          key={group}
          icon={GROUP_ICONS[group]}
          tone="accent"
          {...t(`manage.groups.${group}`, { returnObjects: true })}
        >
          <TileMenu menu={menu} counts={waiting} />
        </TitledPanel>
      ))}
    </Screen>
  );
}
