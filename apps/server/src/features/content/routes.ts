import type { College } from '../../college';
import type { Db } from '../../database';
import type { Handlers } from '../../http/contract';
import { ApiError } from '../../http/errors';
import type { VideoLinks } from '../media';
import { readStudent } from '../records';
import { requireClass } from './access';
import { createAnswerCache } from './answer-cache';
import { readCatalogue, readClassContent, readOutline } from './queries';

async function requireShownClass(db: Db, studentId: string, id: string) {
  const found = await requireClass(db, await readStudent(db, studentId), id);
  if (found.hidden) throw new ApiError('not_found', 'This class is no longer in the course.');
  return found;
}

export function contentHandlers(
  { store }: College,
  links: VideoLinks,
): Handlers<'catalogue' | 'course' | 'classContent' | 'videoLink'> {
  const catalogue = createAnswerCache(store, async (db) => ({ courses: await readCatalogue(db) }));
  const outlines = createAnswerCache(store, async (db, id) => {
    const outline = await readOutline(db, id);
    if (!outline) throw new ApiError('not_found', 'There is no such course.');
    return outline;
  });

  return {
    catalogue: () => catalogue('all'),
    course: ({ params }) => outlines(params.id),
    classContent: ({ studentId, params }) =>
      store.snapshot(async (db) => {
        await requireShownClass(db, studentId, params.id);
        return readClassContent(db, params.id);
      }),
    async videoLink({ studentId, params }) {
      const { videoKey, videoSizeBytes } = await requireShownClass(store.db, studentId, params.id);
      return links.issue({ sha256: videoKey, sizeBytes: videoSizeBytes });
    },
  };
}
