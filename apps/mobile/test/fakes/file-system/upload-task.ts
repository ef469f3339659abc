import { readFileSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { pathOf } from './disk';

interface Options {
  httpMethod: string;
  uploadType: number;
  headers?: Record<string, string>;
  fieldName?: string;
  mimeType?: string;
}

const MULTIPART = 1;
const BOUNDARY = 'native-boundary';

/** Sends raw bytes unless told otherwise, and resolves on any status, as the native task does. */
export class FileSystemUploadTask {
  async start(url: string, file: { uri: string }, options: Options) {
    const { httpMethod: method, fieldName = 'file', mimeType } = options;
    const headers = { ...options.headers };
    let body = readFileSync(pathOf(file));
    if (options.uploadType === MULTIPART) {
      headers['Content-Type'] = `multipart/form-data; boundary=${BOUNDARY}`;
      const disposition = `form-data; name="${fieldName}"; filename="photo.jpg"`;
      const head = `--${BOUNDARY}\r\nContent-Disposition: ${disposition}\r\nContent-Type: ${mimeType}\r\n\r\n`;
      body = Buffer.concat([Buffer.from(head), body, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
    }
    const answer = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { method, headers, agent: false }, resolve).on('error', reject).end(body);
    });
    // Header names keep the case in which the server sent them.
    const pairs = answer.rawHeaders.flatMap((name, at, all) =>
      at % 2 ? [] : [[name, all[at + 1]]],
    );
    return {
      status: answer.statusCode,
      headers: Object.fromEntries(pairs),
      body: await text(answer),
    };
  }

  cancel(): void {}

  release(): void {}
}
