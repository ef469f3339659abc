import assert from 'node:assert/strict';
import type { FileRequest, MediaFolder } from '@lectern/offline/downloads';
import { hashOf, VIDEO } from './video-host';

export interface Subject {
  /** A new object each time, as after a launch. */
  mediaFolder(storageKey: string): MediaFolder;
  /** The hash of what a player would read from the URI. */
  hashAt(uri: string): Promise<string>;
  hostUrl: string;
}

const MIDDLE = 1_200_000;
const END = VIDEO.length;

function toolsFor(subject: Subject, key: string) {
  const folder = subject.mediaFolder(key);
  const fetch = (name: string, from: number, to: number, more: Partial<FileRequest> = {}) =>
    folder.fetch({
      name,
      unattended: false,
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...more,
      url: subject.hostUrl + (more.url ?? '/video'),
      headers: {
        Range: `bytes=${from}-${to - 1}`,
        'If-Range': `"${hashOf(VIDEO)}"`,
        ...more.headers,
      },
    });
  const assertHolds = async (name: string, from: number, to: number) => {
    assert.equal(await folder.sizeOf(name), to - from);
    assert.equal(await folder.sha256(name), hashOf(VIDEO.subarray(from, to)));
  };
  const assertAtMostAStart = async (name: string, from: number) => {
    const size = await folder.sizeOf(name);
    if (size > 0) await assertHolds(name, from, from + size);
  };
  return { subject, key, folder, fetch, assertHolds, assertAtMostAStart };
}

const cases: Record<string, (tools: ReturnType<typeof toolsFor>) => Promise<void>> = {
  async 'a new folder is empty, and a missing file has no size'({ folder }) {
    assert.equal((await folder.list()).length, 0);
    assert.equal(await folder.sizeOf('a.mp4'), 0);
    await folder.remove('a.mp4');
    assert.ok(((await folder.freeBytes()) ?? 0) > END);
  },

  async 'it stores a range, and reports progress up to its length'({ fetch, assertHolds }) {
    let last = '';
    await fetch('a', 100, MIDDLE, { onProgress: (...progress) => (last = progress.join('/')) });
    assert.equal(last, `${MIDDLE - 100}/${MIDDLE - 100}`);
    await assertHolds('a', 100, MIDDLE);
  },

  async 'two ranges at once, with different URLs, join into the video'(tools) {
    const { folder, fetch, assertHolds } = tools;
    await Promise.all([fetch('a', 0, MIDDLE), fetch('b', MIDDLE, END, { url: '/video?again' })]);
    await folder.append('a', 'v.mp4');
    await folder.append('b', 'v.mp4');
    await assertHolds('v.mp4', 0, END);
    await assertHolds('v.mp4', 0, END);
  },

  async 'after a cut and a launch, it goes on from the saved byte'(tools) {
    const { subject, key, folder, fetch, assertAtMostAStart } = tools;
    await fetch('a', 0, MIDDLE);
    await folder.move('a', 'v.mp4');
    await assert.rejects(fetch('b', MIDDLE, END, { url: '/video/cut' }));
    await assertAtMostAStart('b', MIDDLE);
    if ((await folder.sizeOf('b')) > 0) await folder.append('b', 'v.mp4');

    const relaunched = toolsFor(subject, key);
    await relaunched.fetch('c', await relaunched.folder.sizeOf('v.mp4'), END);
    await relaunched.folder.append('c', 'v.mp4');
    await relaunched.assertHolds('v.mp4', 0, END);
  },

  async 'aborting ends a stalled request, and its file can be deleted'(tools) {
    const { folder, fetch, assertAtMostAStart } = tools;
    const controller = new AbortController();
    const request = { signal: controller.signal, onProgress: () => controller.abort() };
    await assert.rejects(fetch('a', 0, 2_000, { ...request, url: '/video/stalls' }));
    await assertAtMostAStart('a', 0);
    await folder.remove('a');
    await assert.rejects(fetch('b', 0, END, request));
    assert.equal((await folder.list()).length, 0);
  },

  async 'the body of an error is not stored'({ folder, fetch }) {
    await assert.rejects(fetch('a', 0, END, { url: '/video/expired' }));
    assert.equal(await folder.sizeOf('a'), 0);
  },

  async 'an answer that ignores the range announces its length, and replaces the file'(tools) {
    const { folder, fetch, assertHolds } = tools;
    await fetch('a', 5, 100);
    await folder.append('a', 'v.mp4');
    const totals = new Set<number | null>();
    await fetch('b', 100, 200, {
      headers: { 'If-Range': '"another"' },
      onProgress: (_, total) => totals.add(total),
    });
    assert.equal([...totals].join(), String(END));
    await folder.move('b', 'v.mp4');
    await assertHolds('v.mp4', 0, END);
    assert.equal(await folder.sizeOf('b'), 0);
  },

  async 'an answer without a length is stored'({ fetch, assertHolds }) {
    const totals: (number | null)[] = [];
    await fetch('a', 0, MIDDLE, { url: '/video/no-length', onProgress: (_, t) => totals.push(t) });
    assert.equal(totals[0], null);
    await assertHolds('a', 0, MIDDLE);
  },

  async 'a deleted file leaves nothing behind in the next of its name'(tools) {
    const { folder, fetch, assertHolds } = tools;
    await Promise.all([fetch('a', 0, 100), fetch('b', 100, 300)]);
    await folder.append('a', 'v.mp4');
    await folder.remove('v.mp4');
    await folder.append('b', 'v.mp4');
    await assertHolds('v.mp4', 100, 300);
  },

  async 'it lists and opens its own files, and no other student sees them'(tools) {
    const { subject, key, folder, fetch } = tools;
    await fetch('v.mp4', 0, END);
    assert.equal(JSON.stringify(await folder.list()), `[{"name":"v.mp4","sizeBytes":${END}}]`);
    assert.equal((await subject.mediaFolder(`${key}-other`).list()).length, 0);
    assert.equal(await subject.hashAt((await folder.open('v.mp4')).uri), hashOf(VIDEO));
  },
};

/** What the engine relies on in a `MediaFolder`. Every platform's adapter must pass all of it. */
export const mediaFolderContract = Object.entries(cases).map(([name, run], index) => ({
  name,
  run: (subject: Subject) => run(toolsFor(subject, `student-${index}`)),
}));
