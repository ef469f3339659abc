export { AddToReviewButton } from './add-to-review-button';
export { ReviewScreen } from './review-screen';
export { RoundScreen } from './round-screen';
export { SingleQuestionScreen } from './single-question-screen';
