import { useMembership, useToday, useWords } from '../../hooks/common';
import { Inline, Monogram, Panel, Spinner, Stack, Text } from '../common';

export function Greeting({ title, isRefreshing, children }) {
  const { format } = useWords();
  const { me } = useMembership();
  return (
    <Panel>
      <Inline gap="md">
        <Monogram large name={title ?? me.name} />
        <Stack grow>
          <Text type="detail" color="muted">
            {format.date(useToday(), 'long')}
          </Text>
          <Text type="heading" role="heading" numberOfLines={2}>
            {title ?? me.name}
          </Text>
        </Stack>
        {isRefreshing && <Spinner />}
        <Inline gap={null}>{children}</Inline>
      </Inline>
    </Panel>
  );
}
