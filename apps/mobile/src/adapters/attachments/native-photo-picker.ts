import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_LENGTH } from '@wellness/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../../ports/attachments-ports';
import { consumeTemporaryFile, deleteIfPresent } from './temporary-media';

const DECODED_SIZE_LIMIT = { maxWidth: PHOTO_MAX_EDGE_LENGTH, maxHeight: PHOTO_MAX_EDGE_LENGTH };

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return (assets ?? []).map(({ uri }) => uri);
}

export const nativePhotoPicker: PhotoPicker = {
  async pickFromLibrary(maxCount) {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
    return listUris(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', ...options }));
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? listUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
  },

  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? listUris(result) : [];
  },

  // Decoding applies the EXIF orientation. Encoding writes the pixels only, so location and camera data are dropped.
  async preparePhoto(uri) {
    const context = ImageManipulator.manipulate(uri, DECODED_SIZE_LIMIT);
    const image = await context.renderAsync().finally(() => context.release());
    const jpeg = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
      .finally(() => image.release());
    return { bytes: await consumeTemporaryFile(new File(jpeg.uri)), width: jpeg.width, height: jpeg.height };
  },

  releasePhoto: (uri) => deleteIfPresent(new File(uri)),
};
