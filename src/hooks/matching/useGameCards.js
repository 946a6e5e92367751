import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect, useState } from 'react';
import { actOnCard, listGameCards } from '../../services/matching.service.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';

const PREFETCH_THRESHOLD = 2;

/**
 * A query of `{ regionName, cards }` with `decideCard(card, action)`, which removes a card at once and puts it
 * back if saving fails. `onMatch({ userId, conversationId })` is called for a mutual like.
 */
export function useGameCards(onMatch) {
  const { backend } = usePlatform();
  const [decidedUserIds, setDecidedUserIds] = useState([]);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['gameCards'],
    queryFn: ({ pageParam: cursor }) => listGameCards(backend, { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });

  const loadedCards = uniqBy(data?.pages.flatMap((page) => page.cards) ?? [], ({ userId }) => userId);
  const cards = loadedCards.filter(({ userId }) => !decidedUserIds.includes(userId));
  const needsNextPage = hasNextPage && cards.length <= PREFETCH_THRESHOLD && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [data, fetchNextPage, needsNextPage]);

  async function saveDecision(_backend, { otherUserId, action }) {
    try {
      const { conversationId } = await actOnCard(backend, { otherUserId, action });
      if (conversationId) {
        onMatch({ userId: otherUserId, conversationId });
      }
    } catch (saveError) {
      setDecidedUserIds((userIds) => userIds.filter((userId) => userId !== otherUserId));
      throw saveError;
    }
  }
  const { mutate } = useServiceMutation(saveDecision);

  function decideCard({ userId }, action) {
    setDecidedUserIds((userIds) => [...userIds, userId]);
    mutate({ otherUserId: userId, action });
  }

  const isKnown = data && (cards.length > 0 || !hasNextPage);
  return {
    data: isKnown ? { regionName: data.pages[0].regionName, cards } : undefined,
    error,
    refetch,
    decideCard,
  };
}
