import {
  AbandonedError,
  NO_MARKS,
  SearchIndex,
  type FieldsOf,
  type SearchResult,
} from '@lectern/offline/search';
import { useCallback, useEffect, useMemo, useState } from 'react';

/** How to search one kind of document. Declare it once, outside the component. */
export interface Searchable<Document> {
  keyOf: (document: Document) => string;
  fieldsOf: FieldsOf<Document>;
}

export interface Found<Document> extends SearchResult<Document> {
  /** There is a query, and no index to answer it yet. `documents` is then empty. */
  preparing: boolean;
  /** Starts indexing ahead of the first letter: pass it as the field's `onFocus`. */
  prepare: () => void;
}

/**
 * The documents that match, best first, or all of them in their own order for a blank query.
 * A new `documents` array is indexed again, so keep it memoised.
 */
export function useSearch<Document>(
  documents: readonly Document[],
  { keyOf, fieldsOf }: Searchable<Document>,
  query: string,
): Found<Document> {
  const [index, setIndex] = useState<SearchIndex<Document> | null>(null);
  const [prepared, setPrepared] = useState(false);
  const prepare = useCallback(() => setPrepared(true), []);
  const searching = query.trim() !== '';
  const stale = (prepared || searching) && index?.documents !== documents;

  useEffect(() => {
    if (!stale) return;
    const abort = new AbortController();
    void SearchIndex.build(documents, fieldsOf, abort.signal).then(setIndex, (error: unknown) => {
      if (!(error instanceof AbandonedError)) throw error;
    });
    return () => abort.abort();
  }, [stale, documents, fieldsOf]);

  const result = useMemo((): SearchResult<Document> => {
    if (!searching) return { documents, marks: NO_MARKS };
    if (!index) return { documents: [], marks: NO_MARKS };
    const found = index.search(query);
    if (index.documents === documents) return found;
    // The old index answers until the new one is ready, but never with an old document.
    const current = new Map(documents.map((document) => [keyOf(document), document]));
    return { ...found, documents: found.documents.flatMap((old) => current.get(keyOf(old)) ?? []) };
  }, [searching, index, query, documents, keyOf]);

  return { ...result, preparing: searching && !index, prepare };
}
