import type {ReactElement, ReactNode} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {Row, Stack} from '../base/layout';
import {useGuardedPress} from '../buttons/useGuardedPress';
import {GroupLabel} from '../cards/GroupLabel';
import {PageFrame, type PageOptions} from './PageFrame';

type Line<Item> = [Item, ...Item[]];

interface ListPageProps<Item> extends PageOptions {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** A label is shown wherever this differs from the item before. */
  groupOf?: (item: Item) => string;
  /** On a tablet, the page is wide and its list cards stand two abreast. */
  paired?: boolean;
  /** Scrolls with the list, above its first item. */
  before?: ReactNode;
  after?: ReactNode;
  empty: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** Two neighbours of one group share a line. */
function inPairs<Item>(
  items: readonly Item[],
  groupOf?: (item: Item) => string,
) {
  const lines: Line<Item>[] = [];
  for (const item of items) {
    const last = lines.at(-1);
    if (last?.length === 1 && groupOf?.(last[0]) === groupOf?.(item)) {
      last.push(item);
    } else {
      lines.push([item]);
    }
  }
  return lines;
}

export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  groupOf,
  paired,
  before,
  after,
  empty,
  onRefresh,
  onEndReached,
  ...options
}: ListPageProps<Item>) {
  const refresh = useGuardedPress(onRefresh);
  const isPaired = useIsTablet() && paired;
  const lines = isPaired
    ? inPairs(items, groupOf)
    : items.map((item): Line<Item> => [item]);

  function renderLine({item: line, index}: ListRenderItemInfo<Line<Item>>) {
    const [first, second] = line;
    const group = groupOf?.(first);
    const previous = lines[index - 1]?.[0];
    const opensGroup = previous === undefined || groupOf?.(previous) !== group;
    return (
      <Stack style={styles.row}>
        {group && opensGroup ? <GroupLabel title={group} /> : null}
        {isPaired ? (
          <Row gap="md" align="stretch">
            <View style={styles.cell}>{renderItem(first)}</View>
            <View key={second ? keyOf(second) : ''} style={styles.cell}>
              {second ? renderItem(second) : null}
            </View>
          </Row>
        ) : (
          renderItem(first)
        )}
      </Stack>
    );
  }

  return (
    <PageFrame wide={isPaired} {...options}>
      {scrolling => (
        <FlatList
          {...scrolling}
          data={lines}
          keyExtractor={([first]) => keyOf(first)}
          renderItem={renderLine}
          ListHeaderComponent={
            before ? <Stack style={styles.row}>{before}</Stack> : null
          }
          ListFooterComponent={after ? <Stack>{after}</Stack> : null}
          ListEmptyComponent={empty}
          refreshing={refresh.running}
          onRefresh={onRefresh && refresh.press}
          onEndReached={onEndReached}
          windowSize={7}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.md},
  // A row, so that both cards are as tall as the taller.
  cell: {flex: 1, flexDirection: 'row'},
});
