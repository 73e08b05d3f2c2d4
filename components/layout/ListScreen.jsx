import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useLook, useWords } from '../../hooks/common';
import { Button, MessagePanel, RowDivider, Stack } from '../common';
import { Loaded } from './Loaded';
import { Frame, useColumn } from './Screen';

/** One row's share of the panel that the whole list seems to sit in. */
function PanelSlice({ isFirst, isLast, children }) {
  const { colors } = useLook();
  const [top, bottom] = [isFirst, isLast].map((isEnd) => (isEnd ? CORNER.panel : 0));
  return (
    <View
      style={{
        marginHorizontal: SPACE.lg,
        backgroundColor: colors.panel,
        borderColor: colors.line,
        borderWidth: 1,
        borderTopWidth: Number(isFirst),
        borderBottomWidth: Number(isLast),
        borderTopLeftRadius: top,
        borderTopRightRadius: top,
        borderBottomLeftRadius: bottom,
        borderBottomRightRadius: bottom,
      }}
    >
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

/** A screen of as many rows as `live` holds, of which only the visible ones are drawn. */
export function ListScreen({ controls, renderRow, empty, isFiltered, ...frame }) {
  const { t } = useWords();
  const column = useColumn(frame.wide);
  const rows = frame.live.data ?? [];
  const nothing = isFiltered
    ? { icon: 'search', ...t('common.noMatch', { returnObjects: true }) }
    : { action: frame.action, ...empty };

  return (
    <Frame {...frame}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack
            gap="md"
            pad="lg"
            style={[
              column,
              {
                paddingTop: SPACE.xs,
                paddingBottom: controls || frame.live.status !== 'live' ? SPACE.md : 0,
              },
            ]}
          >
            {controls}
            <Loaded live={frame.live}>
              {() => rows.length === 0 && <MessagePanel {...nothing} />}
            </Loaded>
          </Stack>
        }
        renderItem={({ item, index }) => (
          <View style={column}>
            <PanelSlice isFirst={index === 0} isLast={index === rows.length - 1}>
              {renderRow(item)}
            </PanelSlice>
          </View>
        )}
        ListFooterComponent={
          <Stack gap="md" pad="lg" style={column}>
            {frame.live.showMore && (
              <Button label={t('common.showMore')} onPress={frame.live.showMore} />
            )}
          </Stack>
        }
      />
    </Frame>
  );
}
