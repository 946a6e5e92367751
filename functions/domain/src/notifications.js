/** The settings switch that governs each notification type. `account` has no switch. */
export const NOTIFICATION_CATEGORIES = {
  group_join_requested: 'social',
  group_join_approved: 'social',
  group_handed_over: 'social',
  chat_request_accepted: 'social',
  match_made: 'social',
  order_placed: 'commerce',
  order_cancelled: 'commerce',
  order_preparing: 'commerce',
  order_picked_up: 'commerce',
  order_refunded: 'commerce',
  delivery_failed: 'commerce',
  delivery_withdrawn: 'commerce',
  application_decided: 'account',
  post_needs_review: 'account',
  content_removed: 'account',
};

export const DEFAULT_NOTIFICATION_SETTINGS = {
  social: true,
  commerce: true,
  prizes: true,
  email: true,
  reminders: true,
};
