export { accessibilityViolations, clippedText } from './accessibility';
export { hang, startCollege } from './college';
export { openPhone, Phone, type PhoneOptions } from './phone';
export { msToLaunch, msToPaint, scrollThrough, slowCpu } from './probes';
export { videoOf } from './video';
