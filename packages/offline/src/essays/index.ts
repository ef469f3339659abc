export type { Draft } from './drafts';
export { Essays, type AttachOutcome, type SubmitOutcome } from './essays';
export type { EssayPorts, Photos, PhotoSource, PhotoUpload, Picked } from './ports';
