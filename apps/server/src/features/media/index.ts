export { MEDIA_PATH, serveVideo } from './routes';
export { openVideoLinks, type VideoLinks } from './signed-links';
export { hasVideo, storeVideo, videoFolder, videoPath, type StoredVideo } from './video-files';
