export { Downloads } from './downloads';
export type { Shortage } from './library';
export type { DownloadOption } from './options';
export {
  DiskFullError,
  type BackgroundTransfers,
  type DownloadPorts,
  type FileRequest,
  type MediaFolder,
  type StoredFile,
} from './ports';
export type { Problem } from './records';
export { CLASSES_AHEAD, DOWNLOAD_DAYS, type NetworkWait } from './rules';
export type { CopyStatus, Download, Wait } from './status';
