import { DAY } from '@lectern/domain';
import type { College } from './college';
import { deleteOlder, deletePartials } from './durable-files';
import { forgetExpired } from './features/accounts';
import { videoFolder } from './features/media';
import { readingCacheFolder } from './features/publishing';

/** Only frees space: nothing depends on when, or on how many servers, it runs. */
export async function tidy(college: College): Promise<void> {
  await forgetExpired(college);
  await deletePartials(videoFolder(college.config.dataDir), college.now() - DAY);
  await deleteOlder(readingCacheFolder(college.config.dataDir), college.now() - 30 * DAY);
}
