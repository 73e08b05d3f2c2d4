import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { useGo, useIsDesk, useLook, useWords } from '../../hooks/common';
import { Inline, MessagePanel, Monogram, Panel, Stack, Tappable, Text } from '../common';
import { ListScreen } from './ListScreen';
import { Loaded } from './Loaded';
import { Frame, useColumn } from './Screen';

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.lg,
  paddingHorizontal: SPACE.lg,
};

const cellStyle = ({ grow = 1, isFigure }) => ({
  flex: grow,
  alignItems: isFigure ? 'flex-end' : 'flex-start',
});

const NAME_COLUMN = { title: 'staff.name', grow: 2 };

const PersonRow = memo(function PersonRow({ row, columns, link }) {
  const words = useWords();
  const { colors } = useLook();
  const go = useGo();
  const open = () => go.to(...link);
  const asText = (content) =>
    typeof content === 'object' ? content : <Text>{content || '–'}</Text>;
  return (
    <Pressable
      role="row"
      tabIndex={-1}
      onPress={open}
      style={({ hovered }) => [
        ROW,
        { borderTopWidth: 1, borderColor: colors.line },
        hovered && { backgroundColor: colors.page },
      ]}
    >
      <View role="rowheader" style={cellStyle(NAME_COLUMN)}>
        <Tappable onPress={open} style={{ maxWidth: '100%' }}>
          <Inline gap="md" style={{ minHeight: 52 }}>
            <Monogram name={row.name} />
            <Text type="label" style={{ flexShrink: 1 }}>
              {row.name}
            </Text>
          </Inline>
        </Tappable>
      </View>
      {columns.map((column) => (
        <View key={column.title} role="cell" style={cellStyle(column)}>
          {asText(column.cell(row, words))}
        </View>
      ))}
    </Pressable>
  );
}, isEqual);

/** A table whose heading stays put while its rows scroll. It draws only the visible ones. */
export function Table({ rows, heading, renderRow }) {
  const { t } = useWords();
  const { name } = useRoute();
  if (rows.length === 0) {
    return <MessagePanel icon="search" {...t('common.noMatch', { returnObjects: true })} />;
  }
  return (
    <Panel
      role="table"
      aria-label={t(`screens.${name}`)}
      pad={null}
      gap={null}
      style={{ overflow: 'hidden', height: 360, flexGrow: 1 }}
    >
      {heading}
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderRow(item)}
      />
    </Panel>
  );
}

/** A screen that gives whatever room its `controls` leave to a table. */
export function FullHeightScreen({ controls, children, ...frame }) {
  return (
    <Frame wide {...frame}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <Stack gap="md" pad="lg" style={[useColumn(true), { flexGrow: 1, paddingTop: SPACE.xs }]}>
          {controls}
          <Loaded live={frame.live}>{children}</Loaded>
        </Stack>
      </ScrollView>
    </Frame>
  );
}

/** People as a table of `columns` at a desk, and as a list of `renderRow`s on a phone. */
export function PeopleTableScreen({ columns, linkOf, renderRow, empty, ...screen }) {
  const { t } = useWords();
  if (!useIsDesk()) {
    return <ListScreen {...screen} empty={empty} isFiltered={!empty} renderRow={renderRow} />;
  }

  const heading = (
    <View role="row" style={[ROW, { minHeight: SIZE.touch }]}>
      {[NAME_COLUMN, ...columns].map((column) => (
        <View key={column.title} role="columnheader" style={cellStyle(column)}>
          <Text type="small" color="muted">
            {t(column.title)}
          </Text>
        </View>
      ))}
    </View>
  );
  const tableRow = (row) => <PersonRow row={row} columns={columns} link={linkOf(row)} />;
  return (
    <FullHeightScreen {...screen}>
      {(rows) =>
        empty ? (
          <MessagePanel {...empty} />
        ) : (
          <Table rows={rows} heading={heading} renderRow={tableRow} />
        )
      }
    </FullHeightScreen>
  );
}
