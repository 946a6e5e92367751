import { CATEGORY_DETAILS } from '../../utils/placeCategories.js';
import { Icon } from '../ui/Icon.js';
import { Photo } from '../ui/Photo.js';
import { PhotoCard, Thumbnail } from '../ui/Thumbnail.js';

// Each shows the cover photo of `place`, or its category icon on a gradient, and is empty while `place` is undefined.

export const BANNER_ASPECT_RATIO = 7 / 3;

function getPhotoProps(place) {
  return {
    photoUrl: place?.photoUrl,
    recordId: place?.id,
    icon: CATEGORY_DETAILS[place?.category ?? 'other'].icon,
  };
}

export function PlacePhoto({ place, ...otherProps }) {
  const { icon, ...photoProps } = getPhotoProps(place);
  return <Photo {...photoProps} placeholder={<Icon name={icon} color="onMedia" />} {...otherProps} />;
}

export function PlaceThumbnail({ place }) {
  return <Thumbnail {...getPhotoProps(place)} />;
}

export function PlaceBanner({ place }) {
  return <PhotoCard {...getPhotoProps(place)} aspectRatio={BANNER_ASPECT_RATIO} />;
}
