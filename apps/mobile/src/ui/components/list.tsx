import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../after-paint';
import { space } from '../theme/tokens';

const FIRST_ROWS = 7;
const DRAW_AHEAD = 150;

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
 * times before it shows a row, so the header and the first rows are laid out plainly, in one pass,
 * and FlashList follows a frame later with the rest.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { data, renderItem, header, empty, topmost, firstRows = FIRST_ROWS } = props;
  // A tab that is drawn ahead needs no more than its first rows.
  const [seen, setSeen] = useState(false);
  useFocusEffect(useCallback(() => setSeen(true), []));
  const scroller = useAfterPaint(
    useMemo(() => <Scroller {...props} data={seen ? props.data : []} />, [props, seen]),
  );
  const top = (
    <>
      {Boolean(header) && <View style={[styles.header, topmost && styles.topmost]}>{header}</View>}
      {data.slice(0, firstRows).map((item, place) => (
        <Row key={props.keyExtractor(item, place)} item={item} render={renderItem} />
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

function Scroller<Item>(props: ListProps<Item>): ReactElement {
  const { data, renderItem, firstRows = FIRST_ROWS, ref, testID, keyboardDismissMode } = props;
  const laterRows = useMemo(() => data.slice(firstRows), [data, firstRows]);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <Row item={item} render={renderItem} />,
    [renderItem],
  );
  return (
    <FlashList
      {...{ ref, testID, keyboardDismissMode }}
      data={laterRows}
      renderItem={renderRow}
      keyExtractor={props.keyExtractor}
      getItemType={props.getItemType}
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
