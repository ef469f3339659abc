import type { College } from '../../college';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { writeForStudent } from '../records';
import { attachPhoto, findEssay, requireOwn, saveDraft, submit } from './essays';
import { checkPhoto, keepOnlyPhotos, photoFolder, readPhoto } from './photos';

export function essayHandlers(
  college: College,
): Handlers<'saveEssay' | 'addEssayPhoto' | 'essayPhoto' | 'submitEssay'> {
  const { dataDir } = college.config;

  /** Only after the commit, and under the lock, since the same photo may be coming back. */
  function deleteDroppedPhotos(studentId: string, id: string): Promise<void> {
    return writeForStudent(college, studentId, async ({ tx }) => {
      const { photoKeys } = requireOwn(await findEssay(tx, id), studentId);
      await keepOnlyPhotos(photoFolder(dataDir, studentId, id), photoKeys);
    });
  }

  return {
    async saveEssay({ studentId, params: { id }, body }) {
      const { held, essay } = await writeForStudent(college, studentId, async (write) => {
        const held = await findEssay(write.tx, id);
        return { held, essay: await saveDraft(write, { id, studentId }, held, body) };
      });
      if (held && essay.photoKeys.length < held.photoKeys.length)
        await deleteDroppedPhotos(studentId, id);
      return essay;
    },

    addEssayPhoto({ studentId, params: { id }, req: { file } }) {
      if (!file) throw new ApiError('invalid_request', 'The request holds no photo.');
      checkPhoto(file.buffer);
      return writeForStudent(college, studentId, async (write) => {
        const essay = requireOwn(await findEssay(write.tx, id), studentId);
        return attachPhoto(write, essay, photoFolder(dataDir, studentId, id), file.buffer);
      });
    },

    async essayPhoto({ studentId, params: { id, key }, res }) {
      const { photoKeys } = requireOwn(await findEssay(college.store.db, id), studentId);
      if (!photoKeys.includes(key)) throw new ApiError('not_found', 'There is no such photo.');
      const { type, bytes } = await readPhoto(photoFolder(dataDir, studentId, id), key);
      res.setHeader('Content-Type', type).end(bytes);
    },

    submitEssay: ({ studentId, params: { id } }) =>
      writeForStudent(college, studentId, async (write) =>
        submit(write, requireOwn(await findEssay(write.tx, id), studentId)),
      ),
  };
}
