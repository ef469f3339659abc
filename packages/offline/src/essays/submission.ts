import { MINUTE, routes, type EssaySubmission } from '@lectern/domain';
import { failures, type Outcome } from '../api/outcome';
import type { Core } from '../core';

const UPLOAD_PATIENCE_MS = 3 * MINUTE;

export interface Manuscript {
  id: string;
  exerciseId: string;
  text: string;
  /** Base64 JPEGs. */
  photos: string[];
}

async function uploadPhoto(
  { api, ports }: Core,
  id: string,
  jpegBase64: string,
): Promise<Outcome<EssaySubmission>> {
  const authorised = await api.authorise();
  if (authorised.kind !== 'ok') return authorised;
  const abort = new AbortController();
  const stopTimer = ports.clock.after(UPLOAD_PATIENCE_MS, () => abort.abort());
  const answer = await ports.photos
    .upload({
      url: api.urlOf('addEssayPhoto', { id }),
      headers: authorised.value,
      field: routes.addEssayPhoto.upload,
      jpegBase64,
      signal: abort.signal,
    })
    .catch(() => null);
  stopTimer();
  if (answer) return api.interpret('addEssayPhoto', answer);
  return abort.signal.aborted ? failures.timeout : failures.offline;
}

/** Brings the server's draft to exactly this text and these photos, whatever it held before. */
export async function sendManuscript(
  core: Core,
  { id, exerciseId, text, photos }: Manuscript,
): Promise<Outcome<EssaySubmission>> {
  let outcome = await core.api.call('saveEssay', {
    params: { id },
    body: { exerciseId, text, photoKeys: [] },
  });
  for (const photo of photos) {
    if (outcome.kind === 'ok') outcome = await uploadPhoto(core, id, photo);
  }
  return outcome;
}
