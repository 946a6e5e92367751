import { DomainError, FULL_PHOTO_SIDE_PIXELS } from '@rambla/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

async function scaleImage({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FULL_PHOTO_SIDE_PIXELS) {
    context.resize(width >= height ? { width: FULL_PHOTO_SIDE_PIXELS } : { height: FULL_PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ base64: true, format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { base64 };
}

export const imagePicker = {
  /** Opens the system's photo picker, which needs no permission. Resolves to `[{ base64 }]`, empty if cancelled. */
  async pickImages({ maxCount }) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      // Older Android pickers ignore `selectionLimit`.
      return await Promise.all((assets ?? []).slice(0, maxCount).map(scaleImage));
    } catch {
      throw new DomainError('photo_unreadable');
    }
  },
};
