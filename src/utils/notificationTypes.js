import { formatMoney } from '@rambla/domain';

function defineOrderType(icon, predicate) {
  return ({ orderId, orderNumber }) => ({
    icon,
    text: `Order ${orderNumber} ${predicate}.`,
    route: ['Order', { orderId }],
  });
}

function defineBookingType(formatText) {
  return (values) => ({
    icon: 'calendar-outline',
    text: formatText(values),
    route: ['Booking', { bookingId: values.bookingId }],
  });
}

function defineEventType(formatText, routeName = 'Event') {
  return ({ eventId, title }) => ({
    icon: 'ticket-outline',
    text: formatText(title),
    route: [routeName, { eventId }],
  });
}

/** For each notification type: its icon, its sentence, and the arguments of the navigation that it starts. */
export const NOTIFICATION_TYPES = {
  group_join_requested: ({ actorName, groupName, groupId }) => ({
    icon: 'person-add-outline',
    text: `${actorName} asks to join ${groupName}.`,
    route: ['Group', { groupId }],
  }),
  group_join_approved: ({ groupName, groupId }) => ({
    icon: 'people-outline',
    text: `You are now a member of ${groupName}.`,
    route: ['Chat', { conversationId: groupId }],
  }),
  group_member_removed: ({ groupName, groupId }) => ({
    icon: 'person-remove-outline',
    text: `The host removed you from ${groupName}.`,
    route: ['Group', { groupId }],
  }),
  group_handed_over: ({ groupName, groupId }) => ({
    icon: 'key-outline',
    text: `You are now the host of ${groupName}.`,
    route: ['Group', { groupId }],
  }),
  chat_request_accepted: ({ actorName, conversationId }) => ({
    icon: 'chatbubble-outline',
    text: `${actorName} accepted your message request.`,
    route: ['Chat', { conversationId }],
  }),
  match_made: ({ actorName, conversationId }) => ({
    icon: 'heart-outline',
    text: `You and ${actorName} are a match.`,
    route: ['Chat', { conversationId }],
  }),
  payment_declined: ({ amountCents, currency }) => ({
    icon: 'card-outline',
    text: `Your payment of ${formatMoney(amountCents, currency)} did not go through, so nothing was bought.`,
    route: ['Tabs', { screen: 'Wallet' }, { pop: true }],
  }),
  order_placed: defineOrderType('receipt-outline', 'is paid and waits for you'),
  order_cancelled: defineOrderType('close-circle-outline', 'was cancelled by the buyer'),
  order_preparing: defineOrderType('receipt-outline', 'is being prepared'),
  order_picked_up: defineOrderType('bicycle-outline', 'is on its way'),
  order_refunded: defineOrderType('cash-outline', 'was refunded by the seller'),
  delivery_failed: defineOrderType('alert-circle-outline', 'could not be delivered'),
  delivery_withdrawn: ({ orderNumber }) => ({
    icon: 'bicycle-outline',
    text: `Order ${orderNumber} no longer needs a courier.`,
    route: ['CourierJobs'],
  }),
  booking_made: defineBookingType(({ actorName, title }) => `${actorName} booked ${title}.`),
  booking_requested: defineBookingType(({ actorName, title }) => `${actorName} asks to book ${title}.`),
  booking_confirmed: defineBookingType(({ title }) => `Your booking of ${title} is confirmed.`),
  booking_declined: defineBookingType(({ title }) => `Your request for ${title} was not accepted.`),
  booking_cancelled: defineBookingType(
    ({ actorName, title }) => `${actorName} cancelled the booking of ${title}.`,
  ),
  event_rescheduled: defineEventType((title) => `${title} has a new time. Your tickets stay valid.`),
  event_cancelled: defineEventType((title) => `${title} is cancelled. Your tickets are refunded.`),
  ticket_refunded: defineEventType((title) => `One of your tickets for ${title} was refunded.`),
  door_staff_added: defineEventType((title) => `You can now scan tickets for ${title}.`, 'Door'),
  prize_won: ({ prize }) => ({
    icon: 'gift-outline',
    text: `You won: ${prize}.`,
    route: ['Tabs', { screen: 'Wallet', params: { section: 'prizes' } }, { pop: true }],
  }),
  application_decided: ({ role, placeId, isApproved }) => ({
    icon: 'briefcase-outline',
    text: `Your application as ${role} was ${isApproved ? 'approved' : 'not approved'}.`,
    route: placeId ? ['OperatorConsole', { placeId }] : ['CourierJobs'],
  }),
  post_needs_review: ({ placeId }) => ({
    icon: 'flag-outline',
    text: 'A reported post is hidden and waits for your review.',
    route: ['PostReview', { placeId }],
  }),
  content_removed: ({ targetType }) => ({
    icon: 'shield-outline',
    text: `A moderator removed your ${targetType} for breaking the community rules.`,
    route: ['Terms'],
  }),
};
