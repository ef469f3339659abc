import type { RequestHandler } from 'express';
import type { Config } from '../../config';
import { ApiError } from '../../http/errors';
import { sendBytes } from './send-bytes';
import type { VideoLinks } from './signed-links';
import { videoName, videoPath } from './video-files';

export const MEDIA_PATH = '/media/:sha256';

export function serveVideo(config: Config, links: VideoLinks): RequestHandler<{ sha256: string }> {
  return async (req, res) => {
    const { sha256 } = req.params;
    const { expires, signature } = req.query;
    const whole = typeof expires === 'string' && typeof signature === 'string';
    if (!whole || !links.accepts(sha256, expires, signature)) {
      throw new ApiError('link_invalid', 'This video link has expired or was altered.');
    }
    res.setHeader('Content-Type', 'video/mp4');
    res.setHeader('Cache-Control', 'private, no-transform');
    res.setHeader('ETag', `"${sha256}"`);
    if (!config.nginxVideoPath) return sendBytes(req, res, videoPath(config.dataDir, sha256));
    res.setHeader('X-Accel-Redirect', config.nginxVideoPath + videoName(sha256)).end();
  };
}
