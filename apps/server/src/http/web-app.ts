import { basename, extname } from 'node:path';
import { HASHED_FILE_NAME } from '@lectern/domain/web-build';
import compression from 'compression';
import express, { Router } from 'express';

/** Serves the web build. An address that is not a file is one of the app's own screens. */
export function serveWebApp(root: string): Router {
  const files = express.static(root, {
    // The build keeps libraries' assets under a `.pnpm` folder.
    dotfiles: 'allow',
    redirect: false,
    setHeaders(res, path) {
      const lasting = HASHED_FILE_NAME.test(basename(path));
      res.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  return Router().use(compression(), files, (req, res, next) => {
    if (extname(req.path)) return next();
    req.url = '/index.html';
    files(req, res, next);
  });
}
