import { basename, extname } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';

/** The web build puts a hash of their content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build. An address that is not a file is one of the app's own screens. */
export function serveWebApp(root: string): Router {
  const files = express.static(root, {
    // The build keeps libraries' assets under a `.pnpm` folder.
    dotfiles: 'allow',
    redirect: false,
    setHeaders(res, path) {
      const lasting = HASHED_NAME.test(basename(path));
      res.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  return Router().use(compression(), files, (req, res, next) => {
    if (extname(req.path)) return next();
    req.url = '/index.html';
    files(req, res, next);
  });
}
