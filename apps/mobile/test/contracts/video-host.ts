import { createCipheriv, createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the blocks in which the adapters copy, and with no pattern. */
export const VIDEO = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
  Buffer.alloc(2_500_000),
);

export function hashOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Serves `VIDEO` at `/video`, and badly at the paths that say how. `others` gets the rest. */
export async function startVideoHost(others?: RequestListener) {
  const server = createServer((request, response) => {
    const { url, headers } = request;
    if (!url?.startsWith('/video')) return others?.(request, response);
    if (url === '/video/expired') return void response.writeHead(403).end('{"error":{}}');

    const current = [undefined, `"${hashOf(VIDEO)}"`].includes(headers['if-range']?.toString());
    const [from, to] = (current && headers.range?.match(/\d+/g)?.map(Number)) || [];
    const body = VIDEO.subarray(from, to === undefined ? undefined : to + 1);
    response.writeHead(from === undefined ? 200 : 206, {
      ...(url !== '/video/no-length' && { 'Content-Length': body.length }),
      ...(from !== undefined && { 'Content-Range': `bytes ${from}-${to}/${VIDEO.length}` }),
    });
    const half = body.subarray(0, body.length / 2);
    if (url === '/video/cut') response.write(half, () => response.socket?.end());
    else if (url === '/video/stalls') response.write(half);
    else response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
