import { Platform } from 'react-native';

/** What a test can steer and observe. */
export const picker = {
  /** What the student answers when asked for the camera. */
  allowsCamera: true,
  cameraGranted: false,
  /** What the student picks; none is a cancel. */
  uris: [] as string[],
  /** What Android picked while it had destroyed the app. */
  pending: [] as string[],
};

function resultOf(uris: string[]) {
  return uris.length > 0
    ? { canceled: false, assets: uris.map((uri) => ({ uri })) }
    : { canceled: true, assets: null };
}

export async function requestCameraPermissionsAsync() {
  picker.cameraGranted = picker.allowsCamera;
  return { granted: picker.cameraGranted };
}

export async function launchCameraAsync() {
  if (!picker.cameraGranted) throw new Error('Missing camera permission.');
  return resultOf(picker.uris.slice(0, 1));
}

/** A limit of zero is no limit. */
export async function launchImageLibraryAsync({
  allowsMultipleSelection = false,
  selectionLimit = 0,
}) {
  return resultOf(picker.uris.slice(0, allowsMultipleSelection ? selectionLimit || Infinity : 1));
}

export async function getPendingResultAsync() {
  return Platform.OS === 'android' && picker.pending.length > 0
    ? resultOf(picker.pending.splice(0))
    : null;
}
