import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {Stack} from '../base/layout';
import {useGuardedPress} from '../buttons/useGuardedPress';
import {GroupLabel} from '../cards/GroupLabel';
import {PageFrame, type PageOptions} from './PageFrame';

interface ListPageProps<Item> extends PageOptions {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** A label is shown wherever this differs from the item before. */
  groupOf?: (item: Item) => string;
  /** Scrolls with the list, above its first item. */
  before?: ReactNode;
  after?: ReactNode;
  empty: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  groupOf,
  before,
  after,
  empty,
  onRefresh,
  onEndReached,
  ...options
}: ListPageProps<Item>) {
  const refresh = useGuardedPress(onRefresh);

  function renderRow({item, index}: {item: Item; index: number}) {
    const group = groupOf?.(item);
    const previous = items[index - 1];
    const opensGroup = previous === undefined || groupOf?.(previous) !== group;
    return (
      <Stack style={styles.row}>
        {group && opensGroup ? <GroupLabel title={group} /> : null}
        {renderItem(item)}
      </Stack>
    );
  }

  return (
    <PageFrame {...options}>
      {scrolling => (
        <FlatList
          {...scrolling}
          data={items}
          keyExtractor={keyOf}
          renderItem={renderRow}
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
});
