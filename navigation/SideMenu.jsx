import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count, Icon, Logo, Stack, Tappable, Text } from '../components/common';
import { MANAGER_MENUS, MANAGER_TABS, MEMBER_MENU, MEMBER_TABS } from '../constants/destinations';
import { CORNER, SIZE, SPACE } from '../constants/theme';
import { useLook, useMembership, useWords } from '../hooks/common';
import { useWaiting } from '../hooks/manager/useWaiting';
import { useUnread } from '../hooks/staff/useInbox';

const MANAGER_GROUPS = { overview: MANAGER_TABS, ...MANAGER_MENUS, mine: MEMBER_TABS };
const STAFF_GROUPS = { mine: { ...MEMBER_TABS, ...MEMBER_MENU } };

function Entry({ name, icon, count, isCurrent, onPress }) {
  const { t } = useWords();
  const { tones } = useLook();
  const color = isCurrent ? 'accent' : 'secondary';
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: SIZE.touch,
        paddingHorizontal: SPACE.md,
        borderRadius: CORNER.tile,
        backgroundColor: isCurrent ? tones.accent.fill : undefined,
      }}
    >
      <Icon name={icon} filled={isCurrent} color={color} />
      <Text
        type={isCurrent ? 'label' : 'body'}
        color={isCurrent ? color : 'text'}
        style={{ flex: 1 }}
      >
        {t(`screens.${name}`)}
      </Text>
      <Count count={count} />
    </Tappable>
  );
}

export function SideMenu({ current, onOpen }) {
  const { t } = useWords();
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const counts = { ...useUnread(), ...useWaiting() };
  const groups = useMembership().isManager ? MANAGER_GROUPS : STAFF_GROUPS;
  const side = {
    width: 248,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  };

  return (
    <Stack role="navigation" style={[side, { paddingTop: top, paddingBottom: bottom }]}>
      <Stack pad="section" style={{ paddingBottom: SPACE.sm }}>
        <Logo />
      </Stack>
      <ScrollView contentContainerStyle={{ padding: SPACE.md, gap: SPACE.md }}>
        {Object.entries(groups).map(([group, menu]) => (
          <Stack key={group}>
            <Text
              type="small"
              color="muted"
              style={{ marginHorizontal: SPACE.md, marginVertical: SPACE.xs }}
            >
              {t(`manage.groups.${group}.title`)}
            </Text>
            {Object.entries(menu).map(([name, icon]) => (
              <Entry
                key={name}
                name={name}
                icon={icon}
                count={counts[name]}
                isCurrent={name === current}
                onPress={() => onOpen(name)}
              />
            ))}
          </Stack>
        ))}
      </ScrollView>
    </Stack>
  );
}
