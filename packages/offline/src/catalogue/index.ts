export {
  browse,
  isFiltered,
  NO_FILTERS,
  type AreaCount,
  type Browsed,
  type Filters,
} from './browse';
export { Catalogue } from './catalogue';
export type { Listing } from './listing';
export type { ListedCourse } from './read-answer';
