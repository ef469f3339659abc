export { PlayerScreen } from './player-screen';
export { usePreparedStream } from './stream-link';
export { useQuickStart } from './use-quick-start';
