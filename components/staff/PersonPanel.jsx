import { useIsCramped, useMembership, useWords } from '../../hooks/common';
import { memberPills } from '../../utils/memberPills';
import { Inline, Monogram, Panel, Pills, Stack, Text } from '../common';

export function PersonPanel({ member }) {
  const words = useWords();
  const { company } = useMembership();
  const workplace = {
    icon: 'storefront',
    label: words.format.branch(member.branch_id) ?? company.name,
  };
  return (
    <Panel>
      <Inline gap="md" align="flex-start">
        {!useIsCramped() && <Monogram large name={member.name} />}
        <Stack grow gap="xs">
          <Text type="heading">{member.name}</Text>
          <Text type="detail" color="muted">
            {member.email}
          </Text>
          <Pills pills={[workplace, ...memberPills(member, words)]} />
        </Stack>
      </Inline>
    </Panel>
  );
}
