import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { HOUR, limits } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { ok, outcome, photoForm, png, collegeForFile } from '../../../test/fixture';
import { sha256 } from '../../digest';
import { photoFolder } from './photos';

const { server, clock, enter } = await collegeForFile();
const TEXT = 'A tree keeps its keys in order.';

async function writer(text = TEXT) {
  const entered = await enter();
  const { api, lesson, student } = entered;
  const id = randomUUID();
  const save = (body = {}, to = id) =>
    api('PUT', `/essays/${to}`, { exerciseId: lesson.exercises[0].id, text, ...body });
  await ok(save());
  return {
    ...entered,
    id,
    save,
    attach: (bytes: Buffer, field?: string) =>
      api('POST', `/essays/${id}/photos`, photoForm(bytes, field)),
    submit: () => api('POST', `/essays/${id}/submit`),
    files: () => readdir(photoFolder(server.dataDir, student.id, id)),
  };
}

describe('submitting', () => {
  test('each step can be repeated, and a change is a conflict', async () => {
    const { save, attach, submit } = await writer(`${TEXT} 🌳 \ud83c`);
    const { photoKeys } = await ok(attach(png(8)));
    const submitted = await ok(submit());
    expect(submitted).toMatchObject({
      status: 'submitted',
      submittedAt: clock.at(),
      photoKeys: [sha256(png(8))],
    });

    clock.advance(HOUR);
    for (const repeat of [save(), save({ photoKeys }), attach(png(8)), submit()]) {
      expect(await ok(repeat)).toEqual(submitted);
    }
    for (const change of [save({ text: `${TEXT}!` }), save({ photoKeys: [] }), attach(png(9))]) {
      expect(await outcome(change)).toBe('409 conflict');
    }
  });

  test('length is counted in characters, less the space around', async () => {
    const { save, submit } = await writer(`  ${'🌳'.repeat(19)}  `);
    expect((await submit()).body.error.message).toBe('Write at least 20 characters. You have 19.');
    expect(await outcome(save({ text: '🌳'.repeat(5_001) }))).toBe('400 invalid_request');
    await ok(save({ text: '🌳'.repeat(5_000) }));
    expect((await ok(submit())).text).toBe('🌳'.repeat(5_000));
  });

  test('a student has one essay for each exercise', async () => {
    const { save, lesson } = await writer();
    expect(await outcome(save({}, randomUUID()))).toBe('409 conflict');
    expect(await outcome(save({ exerciseId: lesson.exercises[1].id }))).toBe('409 conflict');
    expect(await outcome(save({ exerciseId: randomUUID() }, randomUUID()))).toBe('404 not_found');
    await ok(save({ exerciseId: lesson.exercises[1].id }, randomUUID()));
  });

  test("another course's exercise is refused", async () => {
    const [ana, ben] = [await writer(), await writer()];
    expect(await outcome(ana.save({ exerciseId: ben.lesson.exercises[1].id }, randomUUID()))).toBe(
      '403 not_enrolled',
    );
  });
});

describe('photos', () => {
  test('are served back with their real type', async () => {
    const { api, id, attach } = await writer();
    const jpeg = execFileSync(
      'ffmpeg',
      '-v error -f lavfi -i color=s=1600x1200 -frames:v 1 -f mjpeg -'.split(' '),
    );
    for (const [bytes, type] of [
      [jpeg, 'image/jpeg'],
      [png(1600), 'image/png'],
    ]) {
      await ok(attach(bytes));
      const { headers, body } = await api('GET', `/essays/${id}/photos/${sha256(bytes)}`);
      expect([headers.get('content-type'), body.equals(bytes)]).toEqual([type, true]);
    }
  });

  test('are checked by their bytes', async () => {
    const { attach, files } = await writer();
    const padded = (size: number) => Buffer.concat([png(2)], size);
    const cases = [
      [
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'),
        '400 invalid_request',
      ],
      [Buffer.alloc(0), '400 invalid_request'],
      [Buffer.from('ffd8ffe00000', 'hex'), '400 invalid_request'],
      [png(2).subarray(0, 14), '400 invalid_request'],
      [png(1601), '413 too_large'],
      [png(1, 1601), '413 too_large'],
      [padded(limits.photoBytes + 1), '413 too_large'],
      [padded(limits.photoBytes), '200'],
    ];
    for (const [bytes, expected] of cases) expect(await outcome(attach(bytes))).toBe(expected);
    expect(await outcome(attach(png(2), 'file'))).toBe('400 invalid_request');
    expect(await files()).toHaveLength(1);
  });

  test('are at most three, even when sent together, and a dropped one is deleted', async () => {
    const { attach, save, files } = await writer();
    const outcomes = await Promise.all([1, 2, 3, 4].map((width) => outcome(attach(png(width)))));
    expect(outcomes.filter((result) => result !== '200')).toEqual(['409 conflict']);

    const [kept] = (await ok(save())).photoKeys;
    expect((await ok(save({ photoKeys: [kept] }))).photoKeys).toEqual([kept]);
    expect(await files()).toEqual([kept]);
  });
});

describe('the back office', () => {
  test('lists a submitted essay, and its feedback reaches the next sync', async () => {
    const { api, id, student, submit, attach, save } = await writer(
      `${TEXT}\nEssay forged\u001b[2J`,
    );
    await ok(attach(png(3)));
    expect(await server.admin('essays')).not.toContain(id);
    await ok(submit());
    const { cursor } = await ok(api('GET', '/sync'));

    const listing = await server.admin('essays');
    for (const part of [id, student.email, sha256(png(3)), '  > Essay forged\uFFFD[2J']) {
      expect(listing).toContain(part);
    }

    await server.admin('feedback', id, '- Clear, but give an example.');
    const reviewed = { status: 'reviewed', feedback: '- Clear, but give an example.' };
    expect((await ok(api('GET', `/sync?since=${cursor}`))).essays).toMatchObject([reviewed]);
    expect([await ok(save()), await ok(submit())]).toMatchObject([reviewed, reviewed]);
    expect(await server.admin('essays')).not.toContain(id);
    expect(await server.admin('essays', '--all')).toContain(reviewed.feedback);
  });

  test('refuses feedback that is empty, or is on a draft or on nothing', async () => {
    const { id } = await writer();
    await expect(server.admin('feedback', id, ' ')).rejects.toThrow('from 1 to');
    await expect(server.admin('feedback', id, 'Good')).rejects.toThrow('not been submitted');
    await expect(server.admin('feedback', 'nope', 'Good')).rejects.toThrow(
      'No essay has the id nope',
    );
  });
});
