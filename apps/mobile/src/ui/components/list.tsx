import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../after-paint';
import { space } from '../theme/tokens';

const DRAW_AHEAD = 250;
const NO_ROWS = { data: [], renderItem: null };

export type ListHandle<Item> = FlashListRef<Item>;

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyboardDismissMode' | 'testID'
> {
  data: readonly Item[];
  keyExtractor: (item: Item, place: number) => string;
  /** Rows are recycled only within their type. */
  getItemType?: (item: Item) => string;
  /** Every row is drawn again whenever this function changes. */
  renderItem: (item: Item) => ReactElement | null;
  /** Scrolls away with the rows; its children are spaced like a screen's. */
  header?: ReactNode;
  /** Shown under the header when there are no rows. */
  empty?: ReactElement;
  /** Leaves room above the header, for a screen with no back button or title of its own. */
  topmost?: boolean;
  /** How many rows a phone shows under the header. */
  firstRows?: number;
  ref?: Ref<ListHandle<Item>>;
}

/** A list's key under which new data refills the rows on screen. For rows that keep no state. */
export const keyByPlace = (_: unknown, place: number): string => String(place);

/**
 * A list that mounts only its first rows and those in view. FlashList measures and redraws several
 * times before it shows a row, so the first rows are laid out with the header, in one pass.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { data, renderItem, header, empty, topmost, firstRows = 7, ...rest } = props;
  const later = useMemo(
    (): Pick<FlashListProps<Item>, 'data' | 'renderItem'> => ({
      data: data.slice(firstRows),
      renderItem: ({ item }) => <Row item={item} render={renderItem} />,
    }),
    [data, firstRows, renderItem],
  );
  const laterShown = useAfterPaint(later, NO_ROWS);
  const [scrolled, setScrolled] = useState<object | null>(null);
  const top = (
    <>
      {Boolean(header) && <View style={[styles.header, topmost && styles.topmost]}>{header}</View>}
      {data.slice(0, firstRows).map((item, place) => (
        <Row key={props.keyExtractor(item, place)} item={item} render={renderItem} />
      ))}
    </>
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // It would hold on to a row when a search or filter replaces the rows around it.
      maintainVisibleContentPosition={FREE_POSITION}
      // Until a scroll, FlashList already draws a screenful beyond the first rows.
      drawDistance={scrolled === laterShown ? DRAW_AHEAD : 0}
      onScroll={() => setScrolled(laterShown)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={top}
      ListEmptyComponent={data.length === 0 ? empty : null}
      {...rest}
      {...laterShown}
    />
  );
}

function PlainRow<Item>(props: { item: Item; render: (item: Item) => ReactNode }): ReactElement {
  return <View style={styles.row}>{props.render(props.item)}</View>;
}

// `memo` drops the type parameter.
const Row = memo(PlainRow) as typeof PlainRow;

const FREE_POSITION = { disabled: true };

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  topmost: { paddingTop: space.xxl },
  row: { paddingHorizontal: space.lg, paddingBottom: 10 },
});
