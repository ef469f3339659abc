export { NoContent } from './no-content';
export { useClassContent } from './use-class-content';
