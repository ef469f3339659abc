import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

/** Longer than a slow typist takes between two keys. */
const TYPING_MS = 700;

export interface ListView {
  /** Names the search and filters that chose the rows. A new one starts at the top. */
  view?: string;
  /** The search's text. While it is being typed, only a screenful of rows is drawn. */
  query?: string;
}

export interface ListScrolling<Item> extends Required<Pick<FlashListProps<Item>, 'onScroll'>> {
  ref: Ref<FlashListRef<Item>>;
}

/** Follows what a list is asked to show. Typing ends with a pause or a scroll. */
export function useListView<Item>(asked: ListView): ListScrolling<Item> & { typing: boolean } {
  const { view, query } = asked;
  const ref = useRef<FlashListRef<Item>>(null);
  const shown = useRef({ view, query });
  // FlashList's own offset counts the header, and a needless scroll forces a layout.
  const scrolled = useRef(false);
  const [typed, setTyped] = useState(query);

  useLayoutEffect(() => {
    // The router runs a screen's effects again when it comes back from deep in the stack.
    const changed = shown.current.view !== view;
    shown.current = { view, query };
    if (changed && scrolled.current) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, query]);

  useEffect(() => {
    const timer = setTimeout(() => setTyped(query), TYPING_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const onScroll = useCallback<ListScrolling<Item>['onScroll']>(({ nativeEvent }) => {
    scrolled.current = nativeEvent.contentOffset.y > 0;
    if (scrolled.current) setTyped(shown.current.query);
  }, []);

  return { ref, onScroll, typing: query !== typed };
}
