import { accountActions } from './account/actions.js';
import { finishAccountDeletions } from './account/deleteAccount.js';
import { authActions } from './auth/actions.js';
import { bookingActions } from './bookings/actions.js';
import { closeDueBookings } from './bookings/bookingChanges.js';
import { chatActions } from './chat/actions.js';
import { checkInActions } from './checkIns/actions.js';
import { deleteExpiredPresences } from './checkIns/deleteExpiredPresences.js';
import { deliveryActions } from './deliveries/actions.js';
import { closeStaleDeliveries } from './deliveries/closeStaleDeliveries.js';
import { displayActions } from './displays/actions.js';
import { eventActions } from './events/actions.js';
import { syncEventTickets } from './events/syncEventTickets.js';
import { groupActions } from './groups/actions.js';
import { clearEmptyGroups } from './groups/leaveGroup.js';
import { recomputeHeatScores } from './heat/recomputeHeatScores.js';
import { sendOutboxMail } from './mail/outbox.js';
import { marketActions } from './market/actions.js';
import { matchingActions } from './matching/actions.js';
import { moderationActions } from './moderation/actions.js';
import { settleSuspensions } from './moderation/settleSuspensions.js';
import { reconcilePayments } from './payments/reconcilePayments.js';
import { retryRefunds } from './payments/refunds.js';
import { photoActions } from './photos/actions.js';
import { deleteExpiredUploads } from './photos/deleteExpiredUploads.js';
import { placeActions } from './places/actions.js';
import { giveawayActions } from './sweepstakes/actions.js';
import { drawDueChests } from './sweepstakes/chests.js';
import { drawDueSweepstakes } from './sweepstakes/sweepstakes.js';
import { timelineActions } from './timeline/actions.js';

/**
 * Callables by function name. Features that are used together share one, which saves cold starts.
 * `options` are Cloud Functions runtime options.
 */
export const CALLABLES = {
  account: { actions: { ...accountActions, ...moderationActions } },
  auth: { actions: authActions },
  checkIns: { actions: checkInActions },
  social: { actions: { ...timelineActions, ...groupActions, ...chatActions, ...matchingActions } },
  market: { actions: { ...marketActions, ...deliveryActions } },
  bookings: { actions: bookingActions },
  events: { actions: eventActions },
  venues: { actions: { ...displayActions, ...giveawayActions } },
  photos: { actions: photoActions, options: { memory: '1GiB', concurrency: 4 } },
  places: { actions: placeActions, options: { memory: '1GiB' } },
};

/** Scheduled functions by name. Every job is safe to run twice, late or while its last run is unfinished. */
export const SCHEDULES = {
  runHeatJob: { intervalMinutes: 15, jobs: [recomputeHeatScores] },
  runMinuteJobs: {
    intervalMinutes: 1,
    jobs: [
      reconcilePayments,
      retryRefunds,
      sendOutboxMail,
      drawDueChests,
      drawDueSweepstakes,
      finishAccountDeletions,
      settleSuspensions,
      closeStaleDeliveries,
      clearEmptyGroups,
      closeDueBookings,
      syncEventTickets,
      deleteExpiredPresences,
      deleteExpiredUploads,
    ],
  },
};
