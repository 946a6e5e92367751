import { BANNER_HEIGHT } from './PlacePhoto.js';
import { SIZES } from '../../theme/themes.js';
import { EmptyView } from '../ui/EmptyView.js';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton.js';

export function PlaceSkeleton() {
  return (
    <SkeletonGroup gap="lg" hasGutter>
      <Skeleton height={BANNER_HEIGHT} radius="card" />
      <Skeleton width="55%" height={SIZES.avatarSmall} />
      <Skeleton width="80%" />
      <Skeleton width="40%" />
    </SkeletonGroup>
  );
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
