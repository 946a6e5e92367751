/** For each notification type: its icon, its sentence, and the `[routeName, params]` that it opens, if any. */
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
