export { excerptOf, markRanges, NO_MARKS, unmatchedIn, type Marks } from './marks';
export { SearchIndex, type FieldsOf, type SearchResult } from './search-index';
export { AbandonedError, forEachInSlices, nextSlice, sortInSlices } from './slices';
export { plainText } from './words';
