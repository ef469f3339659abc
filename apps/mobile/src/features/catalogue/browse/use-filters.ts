import type { Filters } from '@lectern/offline/catalogue';
import { useNavigation, useRoute } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type FilterParams, filtersIn, paramsOf, queryStringOf } from '../filter-link';

/** Changing the address redraws the navigators, and Safari limits how often it may happen. */
const SETTLE_MS = 700;

export interface FilterState {
  filters: Filters;
  change: (changes: Partial<Filters>) => void;
  /** Brings the address up to date now, before the screen is left. */
  settle: () => void;
}

/** The tab's query and filters. The screen follows them at once, and the address a moment later. */
export function useFilters(): FilterState {
  // `useLocalSearchParams` decodes a second time, which would turn a typed "%20" into a space.
  const { params } = useRoute();
  const navigation = useNavigation<{ setParams(params: FilterParams): void }>();
  const [filters, setFilters] = useState(() => filtersIn(params));
  const latest = useRef(filters);
  const inAddress = useRef(queryStringOf(filters));

  const change = useCallback((changes: Partial<Filters>) => {
    latest.current = { ...latest.current, ...changes };
    setFilters(latest.current);
  }, []);

  const settle = useCallback(() => {
    const wanted = queryStringOf(latest.current);
    if (wanted === inAddress.current) return;
    inAddress.current = wanted;
    navigation.setParams(paramsOf(latest.current));
  }, [navigation]);

  useEffect(() => {
    const linked = filtersIn(params);
    const address = queryStringOf(linked);
    if (address === inAddress.current) return;
    inAddress.current = address;
    // The tab's own button leads to the bare address, and must not lose what was chosen.
    change(address === '' ? {} : linked);
  }, [params, change]);

  useEffect(() => {
    const timer = setTimeout(settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [filters, settle]);

  return { filters, change, settle };
}
