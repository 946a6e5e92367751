import {
  buyTicketsSchema,
  createEventSchema,
  eventIdSchema,
  HOUR_MS,
  listAttendeesSchema,
  scanTicketSchema,
  setDoorStaffSchema,
  ticketIdSchema,
} from '@rambla/domain';
import { getAdmissions, listAttendees, scanTicket } from './door.js';
import { cancelEvent, publishEvent, setDoorStaff } from './organiserTools.js';
import { saveEvent } from './saveEvent.js';
import { buyTickets } from './ticketPurchase.js';
import { refundTicket } from './ticketRefunds.js';

const EDIT_RATE_LIMIT = { maxCount: 60, windowMs: HOUR_MS };

export const actions = {
  saveEvent: {
    callers: ['member'],
    schema: createEventSchema(),
    rateLimit: EDIT_RATE_LIMIT,
    handler: saveEvent,
  },
  publishEvent: { callers: ['member'], schema: eventIdSchema, handler: publishEvent },
  cancelEvent: { callers: ['member'], schema: eventIdSchema, handler: cancelEvent },
  setDoorStaff: {
    callers: ['member'],
    schema: setDoorStaffSchema,
    rateLimit: EDIT_RATE_LIMIT,
    handler: setDoorStaff,
  },
  buyTickets: {
    callers: ['member'],
    schema: buyTicketsSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: buyTickets,
  },
  refundTicket: { callers: ['member'], schema: ticketIdSchema, handler: refundTicket },
  scanTicket: { callers: ['member'], schema: scanTicketSchema, handler: scanTicket },
  listAttendees: { callers: ['member'], schema: listAttendeesSchema, handler: listAttendees },
  getAdmissions: { callers: ['member'], schema: eventIdSchema, handler: getAdmissions },
};
