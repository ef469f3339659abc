export { AddToReviewButton } from './add-to-review-button';
