rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules and write everything
// that has side effects or touches roles, money or another user's document.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember() {
      return request.auth != null && getCaller().status == 'active';
    }

    function hasRole(role) {
      return isMember() && role in getCaller().roles;
    }

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
    }

    // A group's conversation has the id of the group, so this also tests membership of a group.
    function isInConversation(conversationId) {
      return request.auth.uid in getConversation(conversationId).memberIds;
    }

    // account

    match /users/{userId} {
      allow get: if isUser(userId) || isMember();
      allow list: if hasRole('admin') && resource.data.status == 'suspended';
    }

    match /users/{userId}/private/account {
      allow get: if isUser(userId);
    }

    match /applications/{applicationId} {
      allow list: if isMember() && isUser(resource.data.userId);
      allow list: if hasRole('admin');
    }

    // places and checkIns

    match /places/{placeId} {
      allow read: if isMember();
    }

    match /places/{placeId}/visitors/{userId} {
      allow list: if isMember();
    }

    match /checkins/{checkInId} {
      allow list: if isMember() && isUser(resource.data.userId);
    }

    // A query must name a place or grid cells, so that nobody can look up where a user is.
    // size() evaluates only under an equality filter; `!= null` would also admit a range filter.
    match /presences/{checkInId} {
      allow list: if isMember()
        && (resource.data.placeId.size() > 0 || resource.data.gridCellId.size() > 0);
    }

    // heat

    match /heat/regionIndex {
      allow get: if isMember();
    }

    match /heatRegions/{regionKey} {
      allow get: if isMember();
    }

    // timeline

    // As with presences, a query must name a place: a user's posts show where they have been.
    match /timelinePosts/{postId} {
      allow list: if isMember() && resource.data.hidden == false && resource.data.placeId.size() > 0;
      allow list: if isMember() && isUser(resource.data.authorId);
    }

    // groups

    match /groups/{groupId} {
      allow read: if isMember();

      match /memberships/{userId} {
        function getGroup() {
          return get(/databases/$(database)/documents/groups/$(groupId)).data;
        }

        allow get: if isMember() && isUser(userId);
        allow list: if isMember() && isUser(getGroup().hostId);
        allow list: if isMember() && resource.data.state == 'member'
          && (getGroup().privacy == 'public' || isInConversation(groupId));
      }
    }

    match /{path=**}/memberships/{userId} {
      allow list: if isMember() && isUser(resource.data.userId);
    }

    // chat

    match /conversations/{conversationId} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;
    }

    match /messages/{messageId} {
      // size() counts UTF-16 code units, so this bounds the app's limit of 1,000 graphemes from above.
      function isValidMessage(message) {
        return message.keys().hasOnly(['conversationId', 'senderId', 'body', 'photoUrl', 'replyToId', 'isDeleted', 'sentAt'])
          && isUser(message.senderId)
          && message.sentAt == request.time
          && message.isDeleted == false
          && message.body is string && message.body.size() <= 16000
          && (message.photoUrl == null ? message.body.size() > 0 : message.photoUrl.matches('/servePhoto/[0-9a-f]{32}'))
          && (message.replyToId == null || isUuid(message.replyToId));
      }

      function isUuid(id) {
        return id.matches('[0-9a-f][0-9a-f-]{35}');
      }

      function getAccount() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)/private/account).data;
      }

      function isSendingPaused() {
        return request.time < getAccount().get('sendingPausedUntil', request.time);
      }

      function hasBlockWith(userIds) {
        let account = getAccount();
        return userIds.hasAny(account.blockedUserIds) || userIds.hasAny(account.blockedByUserIds);
      }

      // A request takes one message, because the server has chosen its id.
      function canSendTo(conversation) {
        return request.auth.uid in conversation.memberIds
          && (conversation.kind == 'group' || !hasBlockWith(conversation.participantIds))
          && (conversation.state == 'open'
            || (conversation.request.messageId == messageId && !isUser(conversation.request.recipientId)));
      }

      allow read: if isMember() && isInConversation(resource.data.conversationId);
      allow create: if isMember() && isUuid(messageId) && isValidMessage(request.resource.data)
        && !isSendingPaused() && canSendTo(getConversation(request.resource.data.conversationId));
    }

    match /users/{userId}/private/chatState {
      allow get: if isUser(userId);
      allow create, update: if isMember() && isUser(userId)
        && request.resource.data.keys().hasOnly(['readCounts', 'mutes']);
    }

    // payments, market and deliveries

    // The id starts with the payer's, so that they can watch a payment before it exists.
    match /payments/{paymentId} {
      allow get: if isMember() && isUser(paymentId.split('_')[0]);
    }

    match /products/{productId} {
      allow read: if isMember();
    }

    match /orders/{orderId} {
      function getOrder() {
        return get(/databases/$(database)/documents/orders/$(orderId)).data;
      }

      function isParty(order) {
        return isUser(order.buyerId) || isUser(order.sellerId);
      }

      function isActiveCourier(order) {
        return isUser(order.courierId) && order.deliveryStatus in ['accepted', 'picked_up'];
      }

      allow read: if isMember() && isParty(resource.data);

      match /private/destination {
        allow get: if isMember() && (isParty(getOrder()) || isActiveCourier(getOrder()));
      }

      match /private/handover {
        allow get: if isMember() && isUser(getOrder().buyerId);
      }
    }

    match /deliveries/{orderId} {
      allow read: if hasRole('courier') && (resource.data.status == 'open' || isUser(resource.data.courierId));
    }

    // bookings

    match /calendars/{calendarId} {
      allow read: if isMember();

      match /availability/{monthKey} {
        allow read: if isMember();
      }
    }

    match /bookings/{bookingId} {
      allow read: if isMember() && (isUser(resource.data.customerId) || isUser(resource.data.providerId));
    }

    // events

    match /events/{eventId} {
      function canReadEvent(event) {
        return isMember() && (event.published == true || isUser(event.organiserId));
      }

      allow read: if canReadEvent(resource.data);

      match /ticketTypes/{ticketTypeId} {
        allow list: if canReadEvent(get(/databases/$(database)/documents/events/$(eventId)).data);
      }
    }

    match /tickets/{ticketId} {
      allow list: if isMember() && isUser(resource.data.holderId);
    }

    // displays

    // A display's uid is its id. It has no profile, so it is never a member.
    function isDisplay(displayId) {
      return request.auth != null && request.auth.token.displayId == displayId;
    }

    function getDisplay(displayId) {
      return get(/databases/$(database)/documents/displays/$(displayId)).data;
    }

    function isDisplayAt(placeId) {
      return isDisplay(request.auth.uid) && getDisplay(request.auth.uid).placeId == placeId;
    }

    function isOperatorOf(placeId) {
      return isMember() && request.auth.uid in get(/databases/$(database)/documents/places/$(placeId)).data.operatorIds;
    }

    match /displays/{displayId} {
      allow get: if isDisplay(displayId);
      allow list: if isOperatorOf(resource.data.placeId);
    }

    match /displayHeartbeats/{displayId} {
      allow get: if isOperatorOf(getDisplay(displayId).placeId);
    }

    match /ads/{adId} {
      allow list: if isDisplay(resource.data.displayId) && isDisplayAt(resource.data.placeId);
      allow list: if isOperatorOf(resource.data.placeId);
    }

    match /displayGuests/{checkInId} {
      allow list: if isDisplayAt(resource.data.placeId);
    }

    match /orderProgress/{orderId} {
      allow list: if isDisplayAt(resource.data.placeId);
    }

    // sweepstakes

    match /chests/{chestId} {
      // A list must name one place, so that nobody can search all chests for a winner.
      allow get: if isMember();
      allow list: if (isMember() && resource.data.placeId.size() > 0) || isDisplayAt(resource.data.placeId);
    }

    match /sweepstakes/{sweepstakeId} {
      allow read: if isMember();
    }

    match /{giveawayCollection}/{giveawayId}/entries/{userId} {
      allow get: if isMember() && isUser(userId);
    }

    match /prizes/{prizeId} {
      allow list: if isMember() && isUser(resource.data.winnerId);
    }

    // moderation

    match /reports/{reportId} {
      allow list: if hasRole('admin');
    }

    // notifications

    match /users/{userId}/notifications/{notificationId} {
      allow list: if isMember() && isUser(userId);
    }

    match /users/{userId}/private/notificationSettings {
      allow get: if isUser(userId);
      allow create, update: if isMember() && isUser(userId)
        && request.resource.data.keys().hasOnly(['social', 'commerce', 'prizes', 'email', 'reminders', 'lastReadAt']);
    }
  }
}
