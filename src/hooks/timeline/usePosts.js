import { createPost, deletePost, setPostLike, watchPosts } from '../../services/timeline.service.js';
import { useUserId } from '../auth/useSession.js';
import { useWithoutBlocked } from '../moderation/useBlocks.js';
import { useLiveList } from '../useLiveQuery.js';
import { useOptimisticValue } from '../useOptimisticValue.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function usePosts(placeId) {
  const postsQuery = useLiveList('posts', watchPosts, { placeId, userId: useUserId() });
  return useWithoutBlocked(postsQuery, (post) => post.authorId);
}

export function useCreatePost() {
  return useServiceMutation(createPost, { hasInlineError: true });
}

export function useDeletePost() {
  return useServiceMutation(deletePost, { successMessage: 'Post deleted.' });
}

export function usePostLike({ id: postId, likerIds }) {
  const userId = useUserId();
  const [isLiked, setIsLiked] = useOptimisticValue(likerIds.includes(userId), (backend, value) =>
    setPostLike(backend, { postId, isLiked: value }),
  );
  const otherLikeCount = likerIds.filter((likerId) => likerId !== userId).length;
  return { isLiked, setIsLiked, likeCount: otherLikeCount + Number(isLiked) };
}
