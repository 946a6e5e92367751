import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { getPhotoUri, uploadPhoto } from '../../services/photos.service.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';

const MUTATION_KEY = ['uploadPhotos'];

export function usePhotoUri(photoUrl, sizeName) {
  const { backend } = usePlatform();
  return photoUrl ? getPhotoUri(backend, { photoUrl, sizeName }) : null;
}

/**
 * Returns `pickPhotos(maxCount)`, which opens the photo library and uploads the selection in order, and
 * `progress`: `{ uploadedCount, totalCount }` while uploading, else null. `onUploaded` gets each photo URL,
 * so the photos before a failed one are kept.
 */
export function usePhotoUpload(onUploaded) {
  const { imagePicker } = usePlatform();
  const [progress, setProgress] = useState(null);

  async function pickAndUploadPhotos(backend, maxCount) {
    const images = await imagePicker.pickImages({ maxCount });
    try {
      for (const [index, { base64 }] of images.entries()) {
        setProgress({ uploadedCount: index, totalCount: images.length });
        const { photoUrl } = await uploadPhoto(backend, { base64 });
        onUploaded(photoUrl);
      }
    } finally {
      setProgress(null);
    }
  }

  const { mutate } = useServiceMutation(pickAndUploadPhotos, { mutationKey: MUTATION_KEY });
  return { pickPhotos: mutate, progress };
}

export function useIsUploadingPhotos() {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
