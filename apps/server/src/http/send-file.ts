import type { Response } from 'express';

interface FileOptions {
  /** Given apart from the name, since Express refuses a path with a dot folder such as `.data`. */
  root: string;
  headers: Record<string, string>;
  highWaterMark?: number;
}

/** Sends a file that never changes, honouring Range and conditions on the given ETag. */
export function sendFile(res: Response, name: string, options: FileOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    res.sendFile(name, { ...options, etag: false, lastModified: false }, (error) => {
      // A viewer who seeks or leaves closes the connection, which is no failure.
      if (!error || res.destroyed) resolve();
      // The database names the file, so its absence is the server's fault and worth a retry.
      else if ('code' in error && error.code === 'ENOENT') reject(new Error(error.message));
      else reject(error);
    });
  });
}
