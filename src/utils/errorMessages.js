import { formatDeviceTime, formatMoney, SECOND_MS } from '@rambla/domain';
import { formatCount, formatDistance } from './formatText.js';
import { DATE_TIME_FORMAT, formatDuration } from './formatTime.js';

/** The sentence for each DomainError code, as a function of the error's values. */
export const ERROR_MESSAGES = {
  // Any request
  internal: () => 'Something went wrong on our side. Try again in a moment.',
  server_unreachable: () => 'We could not reach Rambla. Check your connection and try again.',
  unknown_action: () => 'This version of Rambla is out of date. Update the app and try again.',
  invalid_input: ({ reason }) => reason,
  unauthenticated: () => 'Sign in again to continue.',
  email_not_verified: () => 'Your e-mail address is not verified. Sign in with an e-mailed code instead.',
  profile_required: () => 'Set up your profile first.',
  account_inactive: () => 'This account is no longer active.',
  forbidden: () => 'You do not have access to this.',
  state_changed: () => 'This has changed in the meantime. Check it and try again.',
  not_found: () => 'This no longer exists.',
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries. Try again in ${formatDuration(retryAfterSeconds * SECOND_MS)}.`,

  // auth
  mail_unavailable: () => 'We could not send the e-mail. Check the address and try again.',
  sign_in_code_expired: () => 'That code has expired or was already used. Ask for a new one.',
  sign_in_code_locked: () => 'Too many wrong tries. Ask for a new code.',
  sign_in_code_incorrect: ({ remainingAttemptCount }) =>
    remainingAttemptCount > 0
      ? `That code is not right. You have ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`
      : 'That code is not right, and it was your last try. Ask for a new code.',
  sign_in_refused: () => 'That sign-in was not accepted. Try again, or use an e-mailed code.',

  // account
  below_minimum_age: ({ minAgeYears }) =>
    `You must be at least ${minAgeYears} to use Rambla. Check your birth year, and confirm your age if we ask.`,
  deletion_blocked: () =>
    'An order, booking, event or prize of yours is still open. Try again once it is settled.',
  profile_exists: () => 'You already have a profile.',

  // photos
  photo_too_large: ({ maxMegabytes }) => `That photo is over ${maxMegabytes} MB. Choose a smaller one.`,
  photo_too_many_pixels: ({ maxMegapixels }) =>
    `That photo is over ${maxMegapixels} megapixels. Choose a smaller one.`,
  photo_unreadable: () => 'That file is not a photo we can read. Choose a JPEG, PNG or WebP image.',
  photo_unavailable: () => 'A photo is no longer available. Remove it and add it again.',

  // places
  place_name_taken: ({ placeName }) => `There is already a place called ${placeName} within 150 m.`,
  not_present: () => 'You need to be checked in at this place.',

  // groups, chat and matching
  group_full: ({ maxMemberCount }) => `This group is full: it has ${formatCount(maxMemberCount, 'member')}.`,
  group_too_deep: ({ maxDepth }) => `Groups nest at most ${maxDepth} levels deep.`,
  removed_from_group: () => 'The host removed you from this group.',
  game_underage: () => 'The matching game is for ages 18 and over.',
  user_unavailable: () => 'This person is not available.',
  chat_not_allowed: () =>
    'You can message people listed at the place where you are checked in, and anyone with whom you share a group, match, order or booking.',

  // payments
  money_invalid: ({ currency }) => `Enter an amount in ${currency}, like 250.`,
  money_ambiguous: ({ text, wholeAmount }) =>
    `“${text}” could be thousands or decimals. Type ${wholeAmount} without a separator, or fewer decimals.`,
  money_too_precise: ({ currency, digitCount }) =>
    `${currency} has ${digitCount === 0 ? 'no' : `only ${digitCount}`} decimals.`,
  money_too_large: () => 'That amount is too large.',
  payments_unavailable: () =>
    'Payments are not available in this app. Free items and booking requests still work.',
  payment_declined: () => 'Your payment was declined. Try another way to pay.',
  price_changed: ({ totalCents, currency }) =>
    `The total is now ${formatMoney(totalCents, currency)}. You were not charged.`,

  // market and deliveries
  cart_invalid: () => 'A cart can hold only one seller’s products at one place.',
  product_unavailable: ({ title }) => `${title} is no longer for sale. You were not charged.`,
  insufficient_stock: ({ title, stock }) =>
    `${stock > 0 ? `Only ${stock} of ${title} left` : `${title} is sold out`}. You were not charged.`,
  delivery_not_offered: ({ title, delivery }) => `${title} is not offered with ${delivery}.`,
  destination_too_far: ({ maxDistanceMeters }) =>
    `Couriers deliver within ${formatDistance(maxDistanceMeters)} of the place.`,
  order_not_cancellable: () => 'This order can no longer be cancelled.',
  received_qty_invalid: () => 'That is more than was ordered.',
  delivery_not_open: () => 'This job is no longer open.',
  handover_code_incorrect: () => 'That code is not right. Ask the buyer to read it again.',

  // bookings
  slot_taken: () => 'Slot just taken. Choose another time.',
  time_not_offered: () => 'That time is no longer offered. Choose another.',
  night_count_invalid: ({ minNights, maxNights }) => `A stay here is ${minNights} to ${maxNights} nights.`,
  cancellation_too_late: ({ noticeHours }) =>
    `A booking can be cancelled only up to ${noticeHours} h before it starts. Message the provider instead.`,

  // events
  time_in_past: () => 'That time has already passed. Choose a later one.',
  event_ended: () => 'This event has ended, so it can no longer be cancelled.',
  event_not_on_sale: () => 'These tickets are not on sale.',
  sold_out: ({ ticketTypeName, remainingCount }) =>
    `${ticketTypeName} ${remainingCount > 0 ? `has only ${remainingCount} left` : 'is sold out'}. You were not charged.`,
  quantity_below_sold: ({ ticketTypeName, sold }) =>
    `${ticketTypeName} has sold ${sold}, so it must stay, with at least that quantity.`,

  // displays and sweepstakes
  pair_code_invalid: () => 'That code is wrong, used or expired. Enter the one on the display now.',
  giveaway_not_open: () => 'This is not open at the moment.',
  chest_overlaps: () => 'Another chest is open here at that time. Choose a time after it closes.',
  already_entered: () => 'You are already in.',
  own_giveaway: () => 'You cannot take part in your own giveaway.',
  in_person_only: () => 'This chest is only for people who are checked in here in person.',
  terms_fixed: () => 'Someone has entered, so the terms can no longer change.',
  claim_code_unknown: () => 'No prize here has that code.',
  claim_code_used: ({ prize, redeemedAt }) =>
    `${prize} was already redeemed on ${formatDeviceTime(redeemedAt, DATE_TIME_FORMAT)}.`,
};

export function getErrorMessage(error) {
  const formatMessage = ERROR_MESSAGES[error.code] ?? ERROR_MESSAGES.internal;
  return formatMessage(error.values);
}
