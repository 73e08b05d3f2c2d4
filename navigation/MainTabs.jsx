import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsDesk, useMembership } from '../hooks/common';
import { homeOf, isTabRoute } from '../utils/routes';
import { screensFor } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const { isManager } = useMembership();
  const isDesk = useIsDesk();
  return (
    <Tabs.Navigator
      initialRouteName={homeOf({ isManager })}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => !isDesk && <TabBar {...bar} />}
    >
      {Object.entries(screensFor('member', isManager))
        .filter(([name]) => isTabRoute(name))
        .map(([name, component]) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
    </Tabs.Navigator>
  );
}
