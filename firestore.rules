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

    // account

    match /users/{userId} {
      allow get: if isUser(userId) || isMember();
    }

    match /users/{userId}/private/account {
      allow get: if isUser(userId);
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
  }
}
