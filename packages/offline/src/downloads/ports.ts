export interface DownloadPorts {}
