import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FileRequest, MediaFolder } from '@lectern/offline/downloads';
import { build } from 'tsup';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { mediaFolderContract } from '../apps/mobile/test/contracts/media-folder';
import { hashOf, startVideoHost, VIDEO } from '../apps/mobile/test/contracts/video-host';
import { openPhone, type Phone } from './support';

const PLATFORM = join(import.meta.dirname, '../apps/mobile/src/platform');

let bundles: string;
let host: Awaited<ReturnType<typeof startVideoHost>>;
let phone: Phone;
const requests: FileRequest[] = [];

beforeAll(async () => {
  bundles = await mkdtemp(join(tmpdir(), 'lectern-adapter-'));
  await build({
    entry: { adapter: `${PLATFORM}/media-files.web.ts`, worker: `${PLATFORM}/opfs/worker.ts` },
    outDir: bundles,
    format: 'iife',
    globalName: 'adapter',
    platform: 'browser',
    target: 'esnext',
    noExternal: [/./],
    config: false,
    silent: true,
  });
  host = await startVideoHost(({ url }, response) => {
    if (url !== '/adapter' && url !== '/worker') {
      response.writeHead(200, { 'Content-Type': 'text/html' });
      return void response.end('<script src="/adapter"></script>');
    }
    response.writeHead(200, { 'Content-Type': 'text/javascript' });
    void readFile(join(bundles, `${url}.global.js`)).then((script) => response.end(script));
  });
  phone = await openPhone(host);
  await phone.page.exposeFunction('progress', (id: number, received: number, total: number) =>
    requests[id]?.onProgress(received, total),
  );
  await phone.page.goto('/');
});

afterAll(async () => {
  await phone.close();
  await host.close();
  await rm(bundles, { recursive: true });
});

/** The adapter in the page, called from here. */
function mediaFolder(key: string): MediaFolder {
  const { page } = phone;
  const call =
    (method: string) =>
    (...args: string[]) =>
      page.evaluate(
        (sent) => adapter.downloadPorts.mediaFolder(sent.key)[sent.method](...sent.args),
        { key, method, args },
      );

  async function fetch(request: FileRequest): Promise<void> {
    const { signal, onProgress: _, ...plain } = request;
    const controller = await page.evaluateHandle(() => new AbortController());
    const abort = () => controller.evaluate((inPage) => inPage.abort());
    if (signal.aborted) await abort();
    signal.addEventListener('abort', () => void abort());
    await page.evaluate(
      (sent) =>
        adapter.downloadPorts.mediaFolder(sent.key).fetch({
          ...sent.plain,
          signal: sent.controller.signal,
          onProgress: (received, total) => progress(sent.id, received, total),
        }),
      { key, plain, controller, id: requests.push(request) - 1 },
    );
  }

  const methods = ['list', 'sizeOf', 'freeBytes', 'append', 'move', 'sha256', 'remove', 'open'];
  return { ...Object.fromEntries(methods.map((name) => [name, call(name)])), fetch } as MediaFolder;
}

function hashAt(uri: string): Promise<string> {
  return phone.page.evaluate(async (url) => {
    const bytes = await (await fetch(url)).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return [...digest].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  }, uri);
}

for (const { name, run } of mediaFolderContract) {
  test(name, () => run({ mediaFolder, hashAt, hostUrl: host.url }));
}

test('a full disk is told from other faults, and leaves a start of the video', async () => {
  const folder = mediaFolder('full');
  const fetchAs = (name: string) =>
    folder.fetch({
      url: `${host.url}/video`,
      headers: {},
      name,
      unattended: false,
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
  await fetchAs('a');
  const { usage } = await phone.cdp.send('Storage.getUsageAndQuota', { origin: host.url });
  const quotaSize = usage + 1_500_000;
  await phone.cdp.send('Storage.overrideQuotaForOrigin', { origin: host.url, quotaSize });

  await expect(folder.append('a', 'v.mp4')).rejects.toThrow('The disk is full.');
  await expect(fetchAs('b')).rejects.toThrow('The disk is full.');
  const size = await folder.sizeOf('v.mp4');
  expect(await folder.sha256('v.mp4')).toBe(hashOf(VIDEO.subarray(0, size)));
});
