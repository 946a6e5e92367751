import { REPORT_COUNT_TO_HIDE_POST } from '@rambla/domain';
import { UserCardSkeleton } from '../../components/account/UserCard.js';
import { ReviewCard } from '../../components/moderation/ReviewCard.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { usePostsToReview, useReviewPost } from '../../hooks/moderation/useReports.js';

const REMOVE_QUESTION = {
  title: 'Remove this post?',
  message: 'It is deleted, and its author is told.',
  confirmLabel: 'Remove post',
};

export function PostReviewScreen({ route }) {
  const postsQuery = usePostsToReview(route.params.placeId);
  const { mutate, confirmAndMutate, isPending } = useReviewPost();

  return (
    <ScreenLayout title="Hidden posts">
      <QueryList
        query={postsQuery}
        skeleton={<UserCardSkeleton />}
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            tone="success"
            title="Nothing to review"
            message="Reported posts wait here for the place’s operators and for the hosts of its older groups."
          />
        }
        renderItem={({ item: post }) => (
          <ReviewCard
            content={post}
            caption={`Hidden after ${REPORT_COUNT_TO_HIDE_POST} reports`}
            isDisabled={isPending}
            decline={{ label: 'Restore', onPress: () => mutate({ postId: post.id, decision: 'dismiss' }) }}
            accept={{
              label: 'Remove',
              variant: 'danger',
              onPress: () => confirmAndMutate(REMOVE_QUESTION, { postId: post.id, decision: 'remove' }),
            }}
          />
        )}
      />
    </ScreenLayout>
  );
}
