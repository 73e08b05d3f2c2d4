import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { MembershipContext, useLook, useWords } from '../hooks/common';
import { useSession } from '../hooks/common/useSession';
import { Starting } from '../screens/auth/Starting';
import { isTabRoute } from '../utils/routes';
import { linkingFor } from './linking';
import { MainTabs } from './MainTabs';
import { MemberShell } from './MemberShell';
import { screensFor } from './routes';

const Stack = createNativeStackNavigator();

function Screens({ stage, isManager }) {
  const { t } = useWords();
  const { colors, dark } = useLook();
  const screens = useMemo(() => screensFor(stage, isManager), [stage, isManager]);
  const linking = useMemo(() => linkingFor(screens), [screens]);
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  const titleOf = (_, route) =>
    t('common.pageTitle', { screen: t(`screens.${route?.name ?? 'Main'}`) });

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: titleOf }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={stage === 'member' ? (stack) => <MemberShell {...stack} /> : undefined}
      >
        {stage === 'member' && <Stack.Screen name="Main" component={MainTabs} />}
        {Object.entries(screens)
          .filter(([name]) => !isTabRoute(name))
          .map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const { stage, membership } = useSession();
  if (stage === 'starting') return <Starting live={membership} />;

  const { isManager = false, me } = membership.data ?? {};
  return (
    <MembershipContext value={membership.data}>
      {/* A new person, stage or role starts afresh, with nothing left of the last. */}
      <Screens key={[stage, me?.id, isManager].join()} stage={stage} isManager={isManager} />
    </MembershipContext>
  );
}
