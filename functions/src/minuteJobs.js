import { finishAccountDeletions } from './account/deleteAccount.js';
import { closeDueBookings } from './bookings/bookingChanges.js';
import { deleteExpiredPresences } from './checkIns/deleteExpiredPresences.js';
import { closeStaleDeliveries } from './deliveries/closeStaleDeliveries.js';
import { syncEventTickets } from './events/syncEventTickets.js';
import { clearEmptyGroups } from './groups/leaveGroup.js';
import { sendOutboxMail } from './mail/outbox.js';
import { settleSuspensions } from './moderation/settleSuspensions.js';
import { reconcilePayments } from './payments/reconcilePayments.js';
import { retryRefunds } from './payments/refunds.js';
import { deleteExpiredUploads } from './photos/deleteExpiredUploads.js';
import { drawDueChests } from './sweepstakes/chests.js';
import { drawDueSweepstakes } from './sweepstakes/sweepstakes.js';

export const MINUTE_JOBS = [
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
];
