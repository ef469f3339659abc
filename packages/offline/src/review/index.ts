export type { ReviewEntry, ReviewSubject } from './review-entry';
export { ReviewList } from './review-list';
export type { ReviewRef } from './review-records';
