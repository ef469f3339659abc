import { SERVER_TIME_HEADER } from '@lectern/domain';
import type * as Native from './photo-files';

export const discardFile: typeof Native.discardFile = (uri) => URL.revokeObjectURL(uri);

export const uploadPhoto: typeof Native.uploadPhoto = async (upload) => {
  const { url, headers, field, jpegBase64, signal } = upload;
  const photo = await fetch(`data:image/jpeg;base64,${jpegBase64}`);
  const body = new FormData();
  body.append(field, await photo.blob(), 'photo.jpg');
  const answer = await fetch(url, { method: 'POST', headers, body, signal });
  const serverTime = answer.headers.get(SERVER_TIME_HEADER) ?? undefined;
  return { status: answer.status, serverTime, text: await answer.text() };
};

/** A browser's image sends no headers of ours, so the photo is fetched first. */
export const guardedPhoto: typeof Native.guardedPhoto = async (uri, headers) => {
  const answer = await fetch(uri, { headers });
  if (!answer.ok) throw new Error(`The photo could not be fetched: ${answer.status}`);
  // An object URL would hold its photo in memory until the page closes.
  const reader = new FileReader();
  reader.readAsDataURL(await answer.blob());
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve({ uri: reader.result as string });
    reader.onerror = () => reject(reader.error);
  });
};
