import { useIsCramped, useMembership, useToday, useWords } from '../../hooks/common';
import { Inline, Monogram, Panel, Spinner, Stack, Text } from '../common';

export function Greeting({ title, isRefreshing, children }) {
  const { format } = useWords();
  const { me } = useMembership();
  const isCramped = useIsCramped();
  return (
    <Panel>
      <Inline gap="md" wrap={isCramped}>
        {!isCramped && <Monogram large name={title ?? me.name} />}
        <Stack grow style={isCramped && { minWidth: '100%' }}>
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
