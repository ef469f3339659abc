export { Essays, type AttachOutcome } from './essays';
export type { EssayPorts, Photos, PhotoSource, PhotoUpload, Picked } from './ports';
