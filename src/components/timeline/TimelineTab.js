import { MINUTE_MS } from '@rambla/domain';
import { PostPrompt } from './PostPrompt.js';
import { PostRow } from './PostRow.js';
import { usePosts } from '../../hooks/timeline/usePosts.js';
import { useNow } from '../../hooks/useNow.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryList } from '../ui/QueryList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

export function TimelineTab({ place, onCheckIn, listProps }) {
  const postsQuery = usePosts(place.id);
  const now = useNow(MINUTE_MS);

  return (
    <QueryList
      query={postsQuery}
      ListHeaderComponent={<PostPrompt place={place} onCheckIn={onCheckIn} />}
      skeleton={<ListSkeleton />}
      empty={
        <EmptyView
          icon="chatbox-ellipses-outline"
          title="No posts yet"
          message="What people share while they are here shows up on this timeline."
        />
      }
      renderItem={({ item: post }) => <PostRow post={post} now={now} />}
      {...listProps}
    />
  );
}
