import {
  deleteAd,
  pairDisplay,
  saveAd,
  setShowOnDisplay,
  unpairDisplay,
  watchHeartbeat,
  watchOperatedPlaces,
  watchPlaceDisplays,
} from '../../services/displays.service.js';
import { useAccount, useUserId } from '../auth/useSession.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useOptimisticValue } from '../useOptimisticValue.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function useOperatedPlaces() {
  return useLiveList('operatedPlaces', watchOperatedPlaces, { userId: useUserId() });
}

export function usePlaceDisplays(placeId) {
  return useLiveQuery('placeDisplays', watchPlaceDisplays, { placeId });
}

/** Returns `{ lastOnlineAt }`, null if the display has never reported, or undefined while it loads. */
export function useLastHeartbeat(displayId) {
  return useLiveQuery('heartbeat', watchHeartbeat, { displayId }).data;
}

export function usePairDisplay() {
  return useServiceMutation(pairDisplay, { hasInlineError: true, successMessage: 'The display is paired.' });
}

export function useUnpairDisplay() {
  return useServiceMutation(unpairDisplay);
}

export function useSaveAd() {
  return useServiceMutation(saveAd, { hasInlineError: true, successMessage: 'Ad saved.' });
}

export function useDeleteAd() {
  return useServiceMutation(deleteAd);
}

export function useShowOnDisplay() {
  return useOptimisticValue(useAccount().showOnDisplay, (backend, showOnDisplay) =>
    setShowOnDisplay(backend, { showOnDisplay }),
  );
}
