import { open } from 'node:fs/promises';
import type { Request, Response } from 'express';
import { ApiError } from '../../http/errors';

/** All the memory that one viewer holds, however slow. */
const BUFFER_BYTES = 256 * 1024;

/** The one range asked for. Undefined means the whole file, as HTTP allows for any other request. */
function wantedRange(
  req: Request,
  res: Response,
  size: number,
): { start: number; end: number } | undefined {
  const condition = req.headers['if-range'];
  if (condition !== undefined && condition !== res.getHeader('ETag')) return undefined;
  const ranges = req.range(size, { combine: true });
  if (ranges === -1) {
    res.setHeader('Content-Range', `bytes */${size}`);
    throw new ApiError('invalid_request', 'That range lies outside the file.', 416);
  }
  if (ranges === undefined || ranges === -2) return undefined;
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Resolves once the bytes are sent or the viewer has left. */
function write(res: Response, bytes: Buffer): Promise<void> {
  return new Promise((resolve) => {
    res.once('close', resolve).write(bytes, () => {
      res.off('close', resolve);
      resolve();
    });
  });
}

/**
 * Sends a file or a range of it, under the ETag already set. Express's `sendFile` allocates
 * for every read, which costs more than the reading: this reuses one buffer.
 */
export async function sendBytes(req: Request, res: Response, path: string): Promise<void> {
  await using file = await open(path);
  const { size } = await file.stat();
  const range = wantedRange(req, res, size);
  const { start, end } = range ?? { start: 0, end: size - 1 };
  if (range) res.status(206).setHeader('Content-Range', `bytes ${start}-${end}/${size}`);
  res.setHeader('Accept-Ranges', 'bytes').setHeader('Content-Length', end + 1 - start);

  const buffer = Buffer.allocUnsafe(Math.min(BUFFER_BYTES, end + 1 - start));
  for (let at = start; at <= end && req.method !== 'HEAD' && !res.destroyed;) {
    const { bytesRead } = await file.read(buffer, 0, Math.min(buffer.length, end + 1 - at), at);
    if (bytesRead === 0) throw new Error(`${path} shrank while it was being sent.`);
    if (!res.destroyed) await write(res, buffer.subarray(0, bytesRead));
    at += bytesRead;
  }
  res.end();
}
