import type { DownloadPorts } from '@lectern/offline/downloads';

export const downloadPorts: DownloadPorts = {};
