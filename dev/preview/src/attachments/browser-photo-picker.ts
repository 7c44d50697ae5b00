import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_LENGTH } from '@wellness/domain';
import type { PhotoPicker } from '@wellness/mobile/src/ports/attachments-ports';
import { readPreviewSetting } from '../preview-controls';

function chooseImageFiles(attributes: { multiple?: boolean; capture?: string }): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' }, attributes);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file))));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  pickFromLibrary: () => chooseImageFiles({ multiple: true }),
  takePhoto: async () =>
    readPreviewSetting('isCameraRefused', false) ? 'denied' : chooseImageFiles({ capture: 'environment' }),
  recoverInterruptedPick: () => Promise.resolve([]),

  async preparePhoto(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), { imageOrientation: 'from-image' });
    const scale = Math.min(1, PHOTO_MAX_EDGE_LENGTH / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width: canvas.width, height: canvas.height };
  },

  releasePhoto: (uri) => URL.revokeObjectURL(uri),
};
