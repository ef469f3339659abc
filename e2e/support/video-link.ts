import { once } from 'node:events';
import { createServer, type IncomingMessage, request as send } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

/** Timers fire late, so the link may catch up on this much idle time, and no more. */
const CATCH_UP_MS = 10;

/**
 * A loopback proxy in front of the server, through which all videos share one limited line.
 * Chromium's own throttling does not reach workers, nor would it hold curl to the same rate.
 */
export async function startVideoLink(
  server: { url: string },
  { bytesPerSecond = Infinity, latencyMs = 0 } = {},
) {
  let freeAtMs = 0;

  async function* paced(body: IncomingMessage, isOpen: () => boolean): AsyncGenerator<Buffer> {
    await sleep(latencyMs);
    for await (const chunk of body) {
      while (link.videoBytes >= link.holdAtBytes && isOpen()) await sleep(10);
      const nowMs = performance.now();
      freeAtMs = Math.max(freeAtMs, nowMs - CATCH_UP_MS) + (chunk.length * 1000) / bytesPerSecond;
      if (freeAtMs > nowMs + 1) await sleep(freeAtMs - nowMs);
      if (!isOpen()) return;
      link.videoBytes += chunk.length;
      yield chunk;
    }
  }

  const proxy = createServer((request, response) => {
    const { method, headers, url = '' } = request;
    const onward = send(server.url + url, { method, headers }, (answer) => {
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      const video = answer.headers['content-type'] === 'video/mp4';
      const body = video ? paced(answer, () => !response.destroyed) : answer;
      pipeline(body, response).catch(() => answer.destroy());
    });
    onward.on('error', () => response.destroy());
    request.pipe(onward);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** The bytes of video let through so far. */
    videoBytes: 0,
    /** Videos hang once that many have passed. */
    holdAtBytes: Infinity,
    async close(): Promise<void> {
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
  return link;
}
