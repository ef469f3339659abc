export { Marked } from './marked';
export { useSearch, type Searchable } from './use-search';
