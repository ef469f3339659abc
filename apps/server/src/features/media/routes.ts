import type { RequestHandler } from 'express';
import type { Config } from '../../config';
import { ApiError } from '../../http/errors';
import { sendFile } from '../../http/send-file';
import type { VideoLinks } from './signed-links';
import { videoFolder, videoName } from './video-files';

export const MEDIA_PATH = '/media/:sha256';

/** Larger reads are faster, but each stalled viewer holds one or two of them in memory. */
const READ_BYTES = 256 * 1024;

export function serveVideo(config: Config, links: VideoLinks): RequestHandler<{ sha256: string }> {
  const root = videoFolder(config.dataDir);
  return async ({ params: { sha256 }, query: { expires, signature } }, res) => {
    const whole = typeof expires === 'string' && typeof signature === 'string';
    if (!whole || !links.accepts(sha256, expires, signature)) {
      throw new ApiError('link_invalid', 'This video link has expired or was altered.');
    }
    const headers = {
      'Content-Type': 'video/mp4',
      'Cache-Control': 'private, no-transform',
      ETag: `"${sha256}"`,
    };
    if (config.nginxVideoPath) {
      res.writeHead(200, {
        ...headers,
        'Content-Length': 0,
        'X-Accel-Redirect': config.nginxVideoPath + videoName(sha256),
      });
      res.end();
      return;
    }
    await sendFile(res, videoName(sha256), { root, headers, highWaterMark: READ_BYTES });
  };
}
