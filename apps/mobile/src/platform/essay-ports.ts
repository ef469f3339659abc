import type { EssayPorts } from '@lectern/offline/essays';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { discardFile, uploadPhoto } from './photo-files';

function urisIn(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map(({ uri }) => uri) ?? [];
}

export const essayPorts: EssayPorts = {
  photos: {
    async pick(source, most) {
      // The system's gallery picker needs no permission; the camera rejects unless asked first.
      if (source === 'gallery') {
        const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
        return { kind: 'picked', uris: urisIn(await ImagePicker.launchImageLibraryAsync(options)) };
      }
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { kind: 'denied' };
      return { kind: 'picked', uris: urisIn(await ImagePicker.launchCameraAsync()) };
    },

    async recoverPicked() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? urisIn(result) : [];
    },

    async encode(uri, { maxPixels, quality }) {
      const context = ImageManipulator.manipulate(uri, {
        maxWidth: maxPixels,
        maxHeight: maxPixels,
      });
      const image = await context.renderAsync().finally(() => context.release());
      const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
        .finally(() => image.release());
      discardFile(saved.uri);
      if (!saved.base64) throw new Error('The encoder gave no photo.');
      return saved.base64;
    },

    upload: uploadPhoto,
  },
};
