export { TestClock } from './test-clock';
export type { Fault } from './test-link';
export { TestPhone } from './test-phone';
