import { Icon, Inline, Stack, Tappable } from '../components/common';
import { MEMBER_TABS, TABS } from '../constants/destinations';
import { CORNER } from '../constants/theme';
import { useLook, useMembership, useWords } from '../hooks/common';

function Tab({ name, isCurrent, onPress }) {
  const { t } = useWords();
  const { tones } = useLook();
  const disc = { width: 40, height: 40, borderRadius: 20, overflow: 'hidden' };
  return (
    <Tappable
      role="tab"
      label={t(`screens.${name}`)}
      aria-selected={isCurrent}
      onPress={onPress}
      style={{ flex: 1, height: 52, alignItems: 'center', justifyContent: 'center' }}
    >
      <Stack
        align="center"
        justify="center"
        style={[disc, isCurrent && { backgroundColor: tones.accent.fill }]}
      >
        <Icon
          name={TABS[name]}
          size={24}
          filled={isCurrent}
          color={isCurrent ? 'accent' : 'secondary'}
        />
      </Stack>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors, shadows } = useLook();
  const names = Object.keys(useMembership().isManager ? TABS : MEMBER_TABS);
  const current = state.routes[state.index].name;
  const bar = {
    paddingBottom: insets.bottom,
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.bar,
  };
  return (
    <Inline role="tablist" gap={null} style={bar}>
      {names.map((name) => (
        <Tab
          key={name}
          name={name}
          isCurrent={name === current}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Inline>
  );
}
