export { presentReviewItem } from './items';
export { reviewHandlers } from './routes';
