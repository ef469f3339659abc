export type { Ending, OpenClass, OpenOptions } from './open-class';
export { Playback } from './playback';
export { SPEEDS } from './preferences';
export { Standby } from './standby';
export type { Trouble } from './video-feed';
export type { Reading, VideoEvent, VideoPort, VideoSource } from './video-port';
