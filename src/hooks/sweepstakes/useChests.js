import { getChestPhase, SECOND_MS } from '@rambla/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import {
  createChest,
  deleteChest,
  refreshChest,
  tapChest,
  watchPlaceChests,
} from '../../services/giveaways.service.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNowAtDeadlines } from '../useNow.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const CHEST_LIMIT = 100;
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const WINNER_DISPLAY_MS = 30 * SECOND_MS;

export function usePlaceChests(placeId) {
  return useLiveQuery('placeChests', watchPlaceChests, { placeId }, { rowLimit: CHEST_LIMIT });
}

/** Returns the chest that the place should look at, with its `phase`: one that is open, being drawn or just awarded. */
export function useCurrentChest(placeId) {
  const { data: chests = [] } = usePlaceChests(placeId);
  const getEndTime = ({ drawnAt = Infinity }) => drawnAt + WINNER_DISPLAY_MS;
  const now = useNowAtDeadlines(
    chests.flatMap((chest) => [chest.opensAt, chest.closesAt, getEndTime(chest)]),
  );
  const chest = chests.findLast((candidate) => candidate.opensAt <= now && now < getEndTime(candidate));
  return chest && { ...chest, phase: getChestPhase(chest, now) };
}

/** Polls the number of taps while the chest is open. The first poll after it closes also makes the server draw it. */
export function useTapCount({ id: chestId, phase }) {
  const isPolled = useIsFocused() && (phase === 'open' || phase === 'drawing');
  const options = { enabled: isPolled, refetchInterval: POLL_INTERVAL_MS, placeholderData: keepPreviousData };
  return useServiceQuery('tapCount', refreshChest, { chestId, phase }, options).data?.tapCount;
}

export function useCreateChest() {
  return useServiceMutation(
    (backend, { isScheduled, opensAt, ...input }) =>
      createChest(backend, { ...input, opensAt: isScheduled ? opensAt : null }),
    {
      hasInlineError: true,
      successMessage: 'Chest created.',
    },
  );
}

export function useDeleteChest() {
  return useServiceMutation(deleteChest, { successMessage: 'Chest withdrawn.' });
}

export function useTapChest() {
  return useServiceMutation(tapChest, { hasInlineError: true, invalidates: ['tapCount'] });
}
