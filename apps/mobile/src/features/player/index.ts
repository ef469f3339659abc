export { PlayerScreen } from './player-screen';
export { useQuickStart } from './use-quick-start';
