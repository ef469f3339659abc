export { PlayerScreen } from './player-screen';
export { usePreparedStream } from './stream-link';
