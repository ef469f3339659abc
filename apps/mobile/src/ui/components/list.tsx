import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAfterPaint } from '../after-paint';
import { space } from '../theme/tokens';
import { type ListScrolling, type ListView, useListView } from './use-list-view';

const FIRST_ROWS = 7;
const DRAW_AHEAD = 150;
/** The window that `firstRows` fill even when they are low, and what one more adds. */
const FILLED_HEIGHT = 760;
const LOWEST_ROW = 84;
const NO_ROWS: never[] = [];

export interface ListProps<Item>
  extends ListView, Pick<FlashListProps<Item>, 'keyboardDismissMode' | 'testID'> {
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
}

/** A list's key under which new data refills the rows on screen. For rows that keep no state. */
export const keyByPlace = (_: unknown, place: number): string => String(place);

/**
 * A list that mounts only its first rows and those in view. FlashList measures and redraws several
 * times before it shows a row, so the header and the first rows are laid out plainly, in one pass,
 * and FlashList follows a frame later with the rest.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { data, renderItem, header, empty, topmost, firstRows = FIRST_ROWS } = props;
  const { keyExtractor, getItemType, testID, keyboardDismissMode } = props;
  // A tab that is drawn ahead needs no more than its first rows.
  const [seen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  const { ref, onScroll, typing } = useListView<Item>(props);
  const spareHeight = Math.max(0, useWindowDimensions().height - FILLED_HEIGHT);
  const end = typing ? firstRows + Math.ceil(spareHeight / LOWEST_ROW) : Infinity;
  const laterRows = useMemo(
    () => (seen && end > firstRows ? data.slice(firstRows, end) : NO_ROWS),
    [data, firstRows, end, seen],
  );
  // With no rows to draw, a new `renderItem` must not redraw FlashList.
  const render = laterRows === NO_ROWS ? undefined : renderItem;
  const scroller = useAfterPaint(
    useMemo(
      () => (
        <Scroller
          {...{ ref, onScroll, testID, keyboardDismissMode, keyExtractor, getItemType }}
          data={laterRows}
          renderItem={render}
        />
      ),
      [ref, onScroll, testID, keyboardDismissMode, keyExtractor, getItemType, laterRows, render],
    ),
  );
  const top = (
    <>
      {Boolean(header) && <View style={[styles.header, topmost && styles.topmost]}>{header}</View>}
      {data.slice(0, firstRows).map((item, place) => (
        <Row key={keyExtractor(item, place)} item={item} render={renderItem} />
      ))}
      {data.length === 0 && empty}
    </>
  );
  return <TopContext value={top}>{scroller}</TopContext>;
}

const TopContext = createContext<ReactNode>(null);

function Top(): ReactNode {
  return use(TopContext);
}

type ScrollerProps<Item> = ListScrolling<Item> &
  Pick<
    ListProps<Item>,
    'data' | 'keyExtractor' | 'getItemType' | 'keyboardDismissMode' | 'testID'
  > &
  Partial<Pick<ListProps<Item>, 'renderItem'>>;

function Scroller<Item>({ renderItem, ...passed }: ScrollerProps<Item>): ReactElement {
  const renderRow = useCallback(
    ({ item }: { item: Item }) => (renderItem ? <Row item={item} render={renderItem} /> : null),
    [renderItem],
  );
  return (
    <FlashList
      {...passed}
      renderItem={renderRow}
      // A new element at each render makes FlashList measure it again.
      ListHeaderComponent={<Top />}
      // Constant, so that scrolling only recycles rows and mounts none.
      drawDistance={DRAW_AHEAD}
      // It would hold on to a row when a search or filter replaces the rows around it.
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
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
