export { Playback } from './playback';
