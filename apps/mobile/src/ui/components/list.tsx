import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

export type ListHandle<Item> = FlashListRef<Item>;

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Scrolls away with the rows; its children are spaced like a screen's. */
  header?: ReactNode;
  /** Shown under the header when there are no rows. */
  empty?: ReactElement;
  /** Leaves room above the header, for a screen with no back button or title of its own. */
  topmost?: boolean;
  ref?: Ref<ListHandle<Item>>;
}

/** A list that mounts only the rows in view. Rows are recycled, so they should keep no state. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { renderItem, header, empty, topmost, ...rest } = props;
  // FlashList draws every row again whenever this function changes.
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.row}>{renderItem(item, index)}</View>
    ),
    [renderItem],
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // It would hold on to a row when a search or filter replaces the rows around it.
      maintainVisibleContentPosition={FREE_POSITION}
      // The web's default is twice this, which slows a screen's first paint.
      drawDistance={250}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? <View style={[styles.header, topmost && styles.topmost]}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      {...rest}
      renderItem={renderRow}
    />
  );
}

const FREE_POSITION = { disabled: true };

// By default the first rows are drawn two at a time, with a layout after each pair.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  topmost: { paddingTop: space.xxl },
  row: { paddingHorizontal: space.lg, paddingBottom: 10 },
});
