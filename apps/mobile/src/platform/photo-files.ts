import { SERVER_TIME_HEADER } from '@lectern/domain';
import type { Photos } from '@lectern/offline/essays';
import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';
import type { ImageURISource } from 'react-native';

export function discardFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Through a file, since Expo's `fetch` takes no photo as a form part. */
export const uploadPhoto: Photos['upload'] = async ({
  url,
  headers,
  field,
  jpegBase64,
  signal,
}) => {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  try {
    await file.write(jpegBase64, { encoding: 'base64' });
    const answer = await file.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: field,
      mimeType: 'image/jpeg',
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
    });
    const stamp = Object.entries(answer.headers).find(
      ([name]) => name.toLowerCase() === SERVER_TIME_HEADER,
    );
    return { status: answer.status, serverTime: stamp?.[1], text: answer.body };
  } finally {
    discardFile(file.uri);
  }
};

/** What an `Image` needs to show a photo that only its owner may fetch. */
export async function guardedPhoto(
  uri: string,
  headers: Record<string, string>,
): Promise<ImageURISource> {
  return { uri, headers };
}
