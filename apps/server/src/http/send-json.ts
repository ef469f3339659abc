import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { sha256 } from '../digest';

const JSON_TYPE = 'application/json; charset=utf-8';

export function sendJson(res: Response, answer: unknown): void {
  const body = JSON.stringify(answer);
  res.setHeader('Content-Type', JSON_TYPE);
  res.setHeader('Content-Length', Buffer.byteLength(body));
  res.end(body);
}

/** An answer that many students share, encoded and compressed once. */
export class ReadyJson<Answer> {
  /** Only ties the type of the answer to its bytes. */
  declare readonly answer: Answer;
  readonly #plain: Buffer;
  readonly #gzipped: Buffer;
  readonly #etag: string;

  private constructor(plain: Buffer, gzipped: Buffer) {
    this.#plain = plain;
    this.#gzipped = gzipped;
    this.#etag = `W/"${sha256(plain).slice(0, 32)}"`;
  }

  static async of<Answer>(answer: Answer): Promise<ReadyJson<Answer>> {
    const plain = Buffer.from(JSON.stringify(answer));
    return new ReadyJson(plain, await promisify(gzip)(plain));
  }

  send(req: Request, res: Response): void {
    res.setHeader('ETag', this.#etag);
    res.setHeader('Cache-Control', 'private, no-cache');
    res.vary('Accept-Encoding');
    // Not `req.fresh`, which gives up on the `no-cache` that fetch() adds to such a request.
    if (req.headers['if-none-match']?.includes(this.#etag.slice(2))) {
      res.status(304).end();
      return;
    }
    const compress = req.acceptsEncodings('gzip');
    const body = compress ? this.#gzipped : this.#plain;
    if (compress) res.setHeader('Content-Encoding', 'gzip');
    res.setHeader('Content-Type', JSON_TYPE);
    res.setHeader('Content-Length', body.length);
    res.end(body);
  }
}
