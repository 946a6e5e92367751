import {
  bookingIdSchema,
  createBookingSchema,
  createCalendarSchema,
  HOUR_MS,
  setDateBlockedSchema,
  setSlotBlockedSchema,
} from '@rambla/domain';
import { cancelBooking, confirmBooking, declineBooking } from './bookingChanges.js';
import { createBooking } from './bookingPurchase.js';
import { saveCalendar, setDateBlocked, setSlotBlocked } from './calendars.js';

export const actions = {
  saveCalendar: {
    callers: ['member'],
    schema: createCalendarSchema(),
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    handler: saveCalendar,
  },
  setDateBlocked: { callers: ['member'], schema: setDateBlockedSchema, handler: setDateBlocked },
  setSlotBlocked: { callers: ['member'], schema: setSlotBlockedSchema, handler: setSlotBlocked },
  createBooking: {
    callers: ['member'],
    schema: createBookingSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: createBooking,
  },
  confirmBooking: { callers: ['member'], schema: bookingIdSchema, handler: confirmBooking },
  declineBooking: { callers: ['member'], schema: bookingIdSchema, handler: declineBooking },
  cancelBooking: { callers: ['member'], schema: bookingIdSchema, handler: cancelBooking },
};
