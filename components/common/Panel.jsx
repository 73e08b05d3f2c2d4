import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { CORNER, SPACE } from '../../constants/theme';
import { useLook } from '../../hooks/common';
import { Row } from './Row';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export function Panel({ pad = 'lg', gap = 'lg', style, ...props }) {
  const { colors, shadows } = useLook();
  const surface = {
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel,
  };
  return <Stack pad={pad} gap={gap} style={[surface, style]} {...props} />;
}

export const RowDivider = () => <Divider bold style={{ marginHorizontal: SPACE.lg }} />;

/** Rows in one panel, or nothing if there are none. */
export function RowPanel({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Panel pad={null} gap={null}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

export function TitledPanel({ children, ...heading }) {
  return (
    <Panel pad={null} gap={null}>
      <Row {...heading} />
      <Divider bold />
      <Stack pad="lg" gap="lg">
        {children}
      </Stack>
    </Panel>
  );
}

export function Section({ title, aside, children }) {
  return (
    <Stack gap="md" style={{ marginTop: SPACE.md }}>
      <Inline justify="space-between" wrap>
        <Text type="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {aside}
      </Inline>
      {children}
    </Stack>
  );
}
