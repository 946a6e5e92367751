import { BANNER_ASPECT_RATIO } from './PlacePhoto.js';
import { EmptyView } from '../ui/EmptyView.js';
import { CardSkeleton } from '../ui/Skeleton.js';

export function PlaceSkeleton() {
  return <CardSkeleton aspectRatio={BANNER_ASPECT_RATIO} />;
}

export function MissingPlaceView({ isCompact }) {
  return (
    <EmptyView
      icon="location-outline"
      tone="neutral"
      title="Place not found"
      message="The link may be wrong, or the place was removed."
      isCompact={isCompact}
    />
  );
}
