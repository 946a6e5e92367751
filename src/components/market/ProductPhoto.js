import { PhotoCard, Thumbnail } from '../ui/Thumbnail.js';

function getPhotoProps(product) {
  return { photoUrl: product?.photoUrls[0], recordId: product?.id, icon: 'pricetag-outline' };
}

export function ProductThumbnail({ product }) {
  return <Thumbnail {...getPhotoProps(product)} />;
}

export function ProductPhoto({ product, sizeName }) {
  return <PhotoCard {...getPhotoProps(product)} sizeName={sizeName} aspectRatio={1} />;
}
