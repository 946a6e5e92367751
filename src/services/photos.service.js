import { defineAction } from './actions.js';

export const uploadPhoto = defineAction('photos', 'uploadPhoto');

/** Returns the absolute URL of one size, `thumbnail` or `full`, of a record's `photoUrl`. */
export function getPhotoUri({ functionsOrigin }, { photoUrl, sizeName }) {
  return `${functionsOrigin}${photoUrl}/${sizeName}`;
}
