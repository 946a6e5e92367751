import {
  countSweepstakeEntries,
  deleteSweepstake,
  enterSweepstake,
  redeemPrize,
  saveSweepstake,
  watchGiveaway,
  watchOwnEntry,
  watchOwnPrize,
  watchPrizes,
  watchSweepstakes,
} from '../../services/giveaways.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

/** A live query of a chest or sweepstake, with `hasEntered` for the user. */
export function useGiveaway(collectionName, giveawayId) {
  const giveawayQuery = useLiveQuery('giveaway', watchGiveaway, { collectionName, giveawayId });
  const entryQuery = useLiveQuery('ownEntry', watchOwnEntry, {
    collectionName,
    giveawayId,
    userId: useUserId(),
  });

  if (entryQuery.data === undefined) {
    return entryQuery;
  }
  return {
    ...giveawayQuery,
    data: giveawayQuery.data && { ...giveawayQuery.data, hasEntered: entryQuery.data !== null },
  };
}

export function useSweepstakes(scopeField, scopeValues) {
  return useLiveList('sweepstakes', watchSweepstakes, { scopeField, scopeValues });
}

/** Two are enough to tell whether a place has none, one or several. */
export function useLatestSweepstakes(placeId) {
  return useLiveQuery(
    'latestSweepstakes',
    watchSweepstakes,
    { scopeField: 'placeId', scopeValues: [placeId] },
    { rowLimit: 2 },
  );
}

export function useHasWon(giveawayId) {
  return useLiveQuery('ownPrize', watchOwnPrize, { userId: useUserId(), giveawayId }).data?.length > 0;
}

export function useEntryCount(sweepstakeId) {
  return useServiceQuery('entryCount', countSweepstakeEntries, { sweepstakeId }).data;
}

export function usePrizes() {
  return useLiveList('prizes', watchPrizes, { userId: useUserId() });
}

export function useSaveSweepstake() {
  return useServiceMutation(saveSweepstake, { hasInlineError: true, successMessage: 'Sweepstake saved.' });
}

export function useDeleteSweepstake() {
  return useServiceMutation(deleteSweepstake, { successMessage: 'Sweepstake withdrawn.' });
}

export function useEnterSweepstake() {
  return useServiceMutation(enterSweepstake, {
    invalidates: ['entryCount'],
    successMessage: 'You are in. Good luck!',
  });
}

export function useRedeemPrize() {
  return useServiceMutation(redeemPrize, { hasInlineError: true });
}
