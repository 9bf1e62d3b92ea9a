rules_version = '2';

// Whatever no rule allows is denied. The server uses the Admin SDK, which these rules do not bind,
// so a collection without a block here (files, emailCodes, rateLimits) is private to the server.
service cloud.firestore {
  match /databases/{database}/documents {

    // Anyone can register an unverified account for another person's address.
    function hasVerifiedEmail() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    // An ID token outlives a deleted account or a revoked role by up to an hour, so both roles also
    // require a live document.
    function isCustomer() {
      return hasVerifiedEmail()
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isAgent() {
      return hasVerifiedEmail()
        && request.auth.token.get('role', null) == 'agent'
        && exists(/databases/$(database)/documents/agents/$(request.auth.uid));
    }

    function isOwner(userId) {
      return isCustomer() && request.auth.uid == userId;
    }

    // A customer may listen to a document before the server creates it.
    function isOwnerOrAgent() {
      return isAgent()
        || (request.method == 'get' && resource == null && isCustomer())
        || isOwner(resource.data.userId);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Catalogue

    match /branches/{id} { allow read: if true; }
    match /vehicles/{id} { allow read: if true; }
    match /extras/{id} { allow read: if true; }
    match /rewards/{id} { allow read: if true; }

    // A customer's documents

    match /bookings/{id} { allow read: if isOwnerOrAgent(); }
    match /chatThreads/{id} { allow read: if isOwnerOrAgent(); }
    match /contracts/{id} { allow read: if isOwnerOrAgent(); }
    match /groupRequests/{id} { allow read: if isOwnerOrAgent(); }
    match /identityChecks/{id} { allow read: if isOwnerOrAgent(); }
    match /invoices/{id} { allow read: if isOwnerOrAgent(); }
    match /pointsEntries/{id} { allow read: if isOwnerOrAgent(); }
    match /quotes/{id} { allow read: if isOwnerOrAgent(); }
    match /rides/{id} { allow read: if isOwnerOrAgent(); }
    match /savedCards/{id} { allow read: if isOwnerOrAgent(); }
    match /subscriptionRequests/{id} { allow read: if isOwnerOrAgent(); }
    match /vouchers/{id} { allow read: if isOwnerOrAgent(); }

    // A flight holds no personal data, and the bookings of several customers can track it.
    match /flights/{id} {
      allow read: if isAgent();
      allow get: if isCustomer();
    }

    match /users/{userId} {
      function getChangedFields() {
        return request.resource.data.diff(resource.data).affectedKeys();
      }

      function isValidNameChange(field) {
        return !(field in getChangedFields())
          || (resource.data.identityStatus in ['none', 'rejected']
            && isText(request.resource.data[field], 1, 100)
            && request.resource.data[field].trim() != '');
      }

      function isValidPhoneChange() {
        return !('phone' in getChangedFields())
          || request.resource.data.phone.matches('^[+][1-9][0-9]{6,14}$');
      }

      // The app learns that the account was deleted from its own document disappearing.
      allow get: if hasVerifiedEmail() && request.auth.uid == userId;
      allow read: if isAgent();
      allow update: if isOwner(userId)
        && getChangedFields().hasOnly(['firstName', 'lastName', 'phone', 'language'])
        && isValidNameChange('firstName')
        && isValidNameChange('lastName')
        && isValidPhoneChange()
        && request.resource.data.language in ['it', 'en'];
    }

    match /messages/{id} {
      // The upload of a message's photo uses the message's id as its request id.
      function hasOwnPhotoOrText(message) {
        return message.imageFileId == null
          ? isText(message.body, 1, 4000)
          : message.imageFileId == request.auth.uid + '-' + id && isText(message.body, 0, 4000);
      }

      function isOwnBooking(bookingId, reference) {
        let booking = get(/databases/$(database)/documents/bookings/$(bookingId)).data;
        return booking.userId == request.auth.uid && booking.reference == reference;
      }

      // The id's form keeps it apart from the ids of the server's messages.
      function isValidNewMessage(message) {
        return id.matches('^[A-Za-z0-9]{20}$')
          && message.keys().hasOnly(['userId', 'author', 'body', 'imageFileId', 'bookingId', 'bookingReference', 'card', 'sentAt', 'state'])
          && message.author == 'user'
          && message.state == 'queued'
          && message.card == null
          && message.sentAt == request.time
          && hasOwnPhotoOrText(message)
          && (message.bookingId == null
            ? message.bookingReference == null
            : isOwnBooking(message.bookingId, message.bookingReference));
      }

      allow read: if isOwnerOrAgent();
      allow create: if isOwner(request.resource.data.userId) && isValidNewMessage(request.resource.data);
    }

    // Operations

    match /agentActions/{id} { allow read: if isAgent(); }
    match /agents/{id} { allow read: if isAgent(); }
    match /inventory/{id} { allow read: if isAgent(); }
    match /referrals/{id} { allow read: if isAgent(); }
  }
}
