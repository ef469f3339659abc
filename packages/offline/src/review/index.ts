export type { ReviewEntry } from './review-entry';
export { groupByDiscipline, reviewFilters, type ReviewFilter } from './review-filters';
export { ReviewList } from './review-list';
export type { ReviewRef } from './review-records';
export { ReviewRound, ROUND_SIZE, type RoundResult } from './review-round';
