import { useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsDesk, useLook } from '../../hooks/common';
import { isTabRoute } from '../../utils/routes';
import { Stack } from '../common';
import { Header } from './Header';
import { Loaded } from './Loaded';

/** The centred column that a screen's content keeps to. */
export function useColumn(wide) {
  const maxWidth = useIsDesk() && wide ? SIZE.table : SIZE.column;
  return { width: '100%', maxWidth, alignSelf: 'center' };
}

/** A page with its header, clear of the system's bars and the keyboard. `bare` has no header. */
export function Frame({ bare, wide, live, children, ...header }) {
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const column = useColumn(wide);
  const page = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTabRoute(useRoute().name) ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <Stack grow role="main" style={page}>
        {!bare && (
          <Stack style={column}>
            <Header
              {...header}
              isRefreshing={live?.status === 'loading' && live.data !== undefined}
            />
          </Stack>
        )}
        {children}
      </Stack>
    </KeyboardAvoidingView>
  );
}

/** A scrolling screen. With `live`, its children are a function of the data, under any `controls`. */
export function Screen({ controls, children, ...frame }) {
  const column = useColumn(frame.wide);
  const padding = { paddingTop: frame.bare ? SPACE.lg : SPACE.xs, paddingBottom: SPACE.page };
  return (
    <Frame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <Stack gap="md" pad="lg" style={[column, padding]}>
          {controls}
          {frame.live ? <Loaded live={frame.live}>{children}</Loaded> : children}
        </Stack>
      </ScrollView>
    </Frame>
  );
}
