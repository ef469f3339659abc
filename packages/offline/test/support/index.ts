export { Life } from './life';
export { TestClock } from './test-clock';
export type { Fault, SentRequest } from './test-link';
export { TestPhone } from './test-phone';
