export { excerptOf, markRanges, NO_MARKS, type MarkRange, type Marks } from './marks';
export { SearchIndex, type FieldsOf, type SearchOrder, type SearchResult } from './search-index';
export { AbandonedError } from './slices';
export { plainText } from './words';
