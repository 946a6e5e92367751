import { formatDeviceTime, listSharedInterests } from '@rambla/domain';
import { InterestTags } from './InterestTags.js';
import { useOwnProfile } from '../../hooks/auth/useSession.js';
import { SIZES } from '../../theme/themes.js';
import { Avatar } from '../ui/Avatar.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** What a profile shows of `user`. It never includes where they are or have been. */
export function UserDetails({ user }) {
  const ownProfile = useOwnProfile();
  const sharedInterests = user.id === ownProfile.id ? [] : listSharedInterests(user, ownProfile);

  return (
    <Column gap="sm">
      <Column gap="lg" align="center" hasGutter paddingTop="sm">
        <Avatar user={user} size="avatarHuge" />
        <Column gap="sm">
          <Text role="heading" variant="headingLarge" align="center">
            {user.displayName}
          </Text>
          <Text variant="label" color="textSecondary" align="center">
            On Rambla since {formatDeviceTime(user.createdAt, 'MMMM YYYY')}
          </Text>
        </Column>
      </Column>
      <SectionHeader
        title="Interests"
        detail={sharedInterests.length > 0 && `${sharedInterests.length} shared`}
      />
      <Column hasGutter>
        <InterestTags interests={user.interests} sharedInterests={sharedInterests} />
        {user.interests.length === 0 && <Text color="textSecondary">None chosen yet.</Text>}
      </Column>
    </Column>
  );
}

export function UserDetailsSkeleton() {
  return (
    <SkeletonGroup gap="lg" align="center" paddingTop="sm">
      <Skeleton width={SIZES.avatarHuge} height={SIZES.avatarHuge} radius="full" />
      <Skeleton width="50%" height={SIZES.chip} />
      <Skeleton width="40%" />
    </SkeletonGroup>
  );
}
