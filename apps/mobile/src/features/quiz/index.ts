export { CodeLine } from './code-line';
export { PreviewRow } from './preview-row';
export { QuestionStep } from './question-step';
export { QuizScreen } from './quiz-screen';
export { StepScreen, type StepFrame } from './step-screen';
export { previewOf, type Preview } from './text-blocks';
export { useSave } from './use-save';
