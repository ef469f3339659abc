import { createCipheriv } from 'node:crypto';
import { MINUTE } from '@lectern/domain';
import type { CourseSpec } from '@lectern/server/testing';
import { expect, onTestFinished, vi } from 'vitest';
import { openCampus } from '../support/campus';
import type { SentTransfer, TransferFault } from '../support/download-fakes';

export const PIECE = 1_000;
export const SIZE = 10 * PIECE;

/** Bytes with no pattern, so that a piece in the wrong place changes the file. */
export function videoBytes(seed: number, size = SIZE): Buffer {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  return cipher.update(Buffer.alloc(size));
}

export function courseOf(videos: Buffer[], everyClass: CourseSpec['everyClass'] = {}): CourseSpec {
  return { classes: videos.map((video) => ({ video })), everyClass };
}

/** A phone whose course has five videos of ten pieces each, or the videos given. */
export async function openShelf(
  videos = [1, 2, 3, 4, 5].map((seed) => videoBytes(seed)),
  { everyClass = {}, realPieces = false } = {},
) {
  const campus = await openCampus(courseOf(videos, everyClass));
  const phone = await campus.addPhone();
  const disk = phone.downloadFakes;
  if (!realPieces) disk.largestPieceBytes = PIECE;
  await phone.launch();
  await phone.sync();
  onTestFinished(() => expect(phone.errors).toEqual([]));

  const ids = campus.classes.map(({ id }) => id);
  const shelf = {
    ...campus,
    phone,
    disk,
    videos,
    ids,
    first: ids[0]!,
    /** Those of the running engine, which a launch replaces. */
    downloads: () => phone.engine.downloads,
    settled: () => phone.engine.downloads.settled(),
    of: (classId = ids[0]!) => phone.engine.downloads.of(classId),

    async download(...classIds: string[]) {
      const outcome = await shelf.downloads().request(classIds);
      await shelf.settled();
      return outcome;
    },

    /** Lets backoff after backoff run out. */
    async keepTrying(times = 6) {
      for (let round = 0; round < times; round += 1) {
        await shelf.settled();
        await campus.clock.advance(MINUTE);
      }
      await shelf.settled();
    },

    /** Applies each fault once, to the first request for the byte that it is listed under. */
    faultAt(faults: Record<number, TransferFault>) {
      const left = new Map(Object.entries(faults).map(([at, fault]) => [Number(at), fault]));
      disk.fault = ({ from, to }: SentTransfer) => {
        const [at, fault] = [...left].find(([byte]) => from <= byte && byte <= to) ?? [];
        if (at !== undefined) left.delete(at);
        return fault ?? { kind: 'none' };
      };
    },

    /** Requests the classes, and answers once the first has hung with `savedBytes` on the disk. */
    async hangAt(savedBytes: number, classIds = [ids[0]!]) {
      shelf.faultAt({ [savedBytes]: { kind: 'stall', afterBytes: 0 } });
      await shelf.downloads().request(classIds);
      await vi.waitFor(() => {
        expect(shelf.of(classIds[0])?.bytesDone).toBe(savedBytes);
        expect(disk.transfers.at(-1)?.from).toBe(savedBytes);
        expect(disk.onTheWire.size).toBe(0);
      }, PATIENT);
    },

    /** The bytes that the player would get, or why it would get none. */
    async played(classId = ids[0]!) {
      const video = await shelf.downloads().open(classId);
      if (video.kind !== 'ready') return video.kind;
      const bytes = disk.read(video.uri);
      video.release();
      return bytes;
    },

    async expectDone(index = 0, video = videos[index]!) {
      expect(shelf.of(ids[index])?.state).toBe('done');
      const bytes = await shelf.played(ids[index]);
      expect(Buffer.isBuffer(bytes) && bytes.equals(video)).toBe(true);
    },

    async expectDiskToAgree(totalBytes: number) {
      await shelf.settled();
      expect([shelf.downloads().totalBytes, disk.usedBytes]).toEqual([totalBytes, totalBytes]);
    },

    async republish(spec: CourseSpec) {
      await campus.clock.advance(MINUTE);
      await campus.server.addCourse(spec);
    },
  };
  return shelf;
}

export const PATIENT = { timeout: 20_000, interval: 5 };
