export { DownloadButton, DownloadControl } from './class-controls';
export { DownloadDisciplineButton } from './discipline-button';
export { DownloadsScreen } from './downloads-screen';
export { downloadCaption } from './standing';
