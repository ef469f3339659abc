export { Marked } from './marked';
export { useSearch, type Found, type Searchable } from './use-search';
