export { Downloads } from './downloads';
export type { DownloadPorts } from './ports';
