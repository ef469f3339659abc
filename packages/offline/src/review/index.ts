export { ReviewList } from './review-list';
