rules_version = '2';

// A client writes only documents that it owns. Everything without a rule here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Reading `request.auth.uid` when signed out, or the data of a missing document, is an error.
    // An error denies, unless another branch of `||` allows.
    function isUser(uid) {
      return request.auth.uid == uid;
    }

    function isPlatformAdmin() {
      return request.auth.token.get('platformAdmin', false) == true;
    }

    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getMembership(orgId) {
      return getData('memberships', orgId + '_' + request.auth.uid);
    }

    function belongsTo(orgId) {
      return exists(/databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid));
    }

    function isManager(orgId) {
      return getMembership(orgId).role == 'manager';
    }

    function livesAt(orgId, propertyId) {
      return getMembership(orgId).propertyId == propertyId;
    }

    function isProviderOrManager(data) {
      return isUser(data.providerId) || isManager(data.orgId);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() >= minLength;
    }

    function isId(value) {
      return value is string && value.size() <= 200 && value.matches('[A-Za-z0-9][A-Za-z0-9_-]*');
    }

    function isIdAt(values, index) {
      return values.size() <= index || isId(values[index]);
    }

    function isPhotoKeys(keys) {
      return keys is list && keys.size() <= 8
        && isIdAt(keys, 0) && isIdAt(keys, 1) && isIdAt(keys, 2) && isIdAt(keys, 3)
        && isIdAt(keys, 4) && isIdAt(keys, 5) && isIdAt(keys, 6) && isIdAt(keys, 7);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Accounts

    match /users/{uid} {
      function isNotificationSettings(settings) {
        return settings is map
          && settings.keys().hasOnly(['requests', 'offers', 'jobs', 'invoices', 'messages',
            'community', 'bookings', 'inspections', 'account'])
          && settings.values().hasOnly([true, false]);
      }

      function isValidUser(data) {
        return isText(data.displayName, 1, 80)
          && (data.get('phone', null) == null || isText(data.phone, 0, 32))
          && isNotificationSettings(data.get('notificationSettings', {}));
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['displayName', 'phone', 'notificationSettings'])
        && isValidUser(request.resource.data);

      match /unreadSummaries/{summaryId} {
        allow get: if isUser(uid);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(uid);
        allow update: if isUser(uid) && changesOnly(['readAt']) && request.resource.data.readAt is timestamp;
      }
    }

    match /providerProfiles/{uid} {
      allow get: if isUser(uid);

      match /paymentTotals/{totalId} {
        allow read: if isUser(uid);
      }
    }

    // Organizations

    match /organizations/{orgId} {
      allow read: if isPlatformAdmin() || isUser(resource.data.applicantId) || belongsTo(orgId);
      // An applicant's listener outlives an application that they withdraw.
      allow get: if resource == null && request.auth != null;

      match /paymentTotals/{totalId} {
        allow read: if isManager(orgId);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isManager(resource.data.orgId);
    }

    match /properties/{propertyId} {
      allow read: if isManager(resource.data.orgId) || livesAt(resource.data.orgId, propertyId);
    }

    match /inviteCodes/{code} {
      allow read: if isManager(resource.data.orgId);
    }

    // Requests

    match /requests/{requestId} {
      function listRequiredKeys() {
        return ['orgId', 'propertyId', 'unit', 'locationInUnit', 'description', 'photoKeys',
          'reporterId', 'status', 'createdAt'];
      }

      function listMemberKeys() {
        return listRequiredKeys().concat(['entryPermitted', 'entryNotes', 'phoneSharingPermitted']);
      }

      function isValidRequest(data) {
        return data.keys().hasAll(listRequiredKeys())
          && isUser(data.reporterId)
          && data.status == 'submitted'
          && data.createdAt == request.time
          && isId(data.orgId) && isId(data.propertyId)
          && isText(data.unit, 0, 40)
          && isText(data.locationInUnit, 0, 80)
          && isText(data.description, 10, 2000)
          && isPhotoKeys(data.photoKeys)
          && data.get('entryPermitted', false) is bool
          && data.get('phoneSharingPermitted', false) is bool
          && isText(data.get('entryNotes', ''), 0, 500);
      }

      function isOwnRequest(data) {
        return isUser(data.reporterId) || isUser(data.residentId);
      }

      function isFiledByResident(data) {
        let membership = getMembership(data.orgId);
        return data.keys().hasOnly(listMemberKeys())
          && membership.propertyId == data.propertyId
          && data.unit in ['', membership.unit];
      }

      function isFiledByManager(data) {
        return data.keys().hasOnly(listMemberKeys().concat(['residentId', 'contactName', 'contactPhone']))
          && isManager(data.orgId)
          && getData('properties', data.propertyId).orgId == data.orgId
          && isText(data.get('contactName', ''), 0, 80)
          && isText(data.get('contactPhone', ''), 0, 32)
          && (!('residentId' in data) || (isId(data.residentId)
            && getData('memberships', data.orgId + '_' + data.residentId).propertyId == data.propertyId));
      }

      allow read: if (isOwnRequest(resource.data) && belongsTo(resource.data.orgId))
        || isManager(resource.data.orgId);
      allow create: if isId(requestId) && isValidRequest(request.resource.data)
        && (isFiledByResident(request.resource.data) || isFiledByManager(request.resource.data));

      match /notes/{noteId} {
        allow read: if isManager(getData('requests', requestId).orgId);
      }
    }

    // Dispatch, jobs and invoices

    match /providerRelations/{relationId} {
      allow read: if isProviderOrManager(resource.data);
    }

    match /offers/{offerId} {
      allow read: if isProviderOrManager(resource.data);
    }

    match /jobs/{jobId} {
      allow read: if isProviderOrManager(resource.data);
    }

    match /invoices/{jobId} {
      allow read: if isProviderOrManager(resource.data);
      // Both sides of a job may listen for an invoice that does not exist yet.
      allow get: if resource == null && isProviderOrManager(getData('jobs', jobId));
    }

    match /fundingAccounts/{orgId} {
      allow get: if isManager(orgId);
    }

    // Messages

    match /threads/{threadId} {
      function getThread() {
        return get(/databases/$(database)/documents/threads/$(threadId)).data;
      }

      function isParticipant(thread) {
        return isUser(thread.providerId) || (request.auth.uid in thread.participantIds && belongsTo(thread.orgId));
      }

      function isValidMessage(data) {
        return data.keys().hasOnly(['senderId', 'text', 'photoKeys', 'createdAt'])
          && isUser(data.senderId)
          && data.createdAt == request.time
          && (data.photoKeys == []
            ? isText(data.text, 1, 4000)
            : isPhotoKeys(data.photoKeys) && isText(data.text, 0, 4000));
      }

      function acceptsMessages(thread) {
        return isParticipant(thread) && thread.get('isClosed', false) == false;
      }

      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        allow read: if isParticipant(getThread());
        allow create: if isId(messageId) && isValidMessage(request.resource.data)
          && acceptsMessages(getThread());
      }

      match /readMarkers/{uid} {
        allow read: if isParticipant(getThread());
        allow create, update: if isUser(uid)
          && request.resource.data.keys().hasOnly(['readAt'])
          && request.resource.data.readAt == request.time
          && isParticipant(getThread());
      }
    }

    match /messageReports/{reportId} {
      allow read: if isPlatformAdmin();
    }

    // Community

    match /announcements/{announcementId} {
      allow read: if isManager(resource.data.orgId)
        || (belongsTo(resource.data.orgId)
          && (resource.data.audience == resource.data.orgId
            || resource.data.audience == getMembership(resource.data.orgId).propertyId));
    }

    match /events/{eventId} {
      function getEvent() {
        return getData('events', eventId);
      }

      allow read: if belongsTo(resource.data.orgId);

      match /revisions/{revisionId} {
        allow read: if belongsTo(getEvent().orgId);
      }

      match /rsvps/{uid} {
        allow read: if isManager(getEvent().orgId) || (isUser(uid) && belongsTo(getEvent().orgId));
        allow create, update: if isUser(uid)
          && request.resource.data.keys().hasOnly(['userId', 'answer'])
          && request.resource.data.userId == uid
          && request.resource.data.answer in ['yes', 'no']
          && belongsTo(getEvent().orgId)
          && getEvent().get('cancelledAt', null) == null;
      }
    }

    // Amenities

    match /amenities/{amenityId} {
      function canUse(amenity) {
        return isManager(amenity.orgId) || livesAt(amenity.orgId, amenity.propertyId);
      }

      function isInUnit(amenity, unitKey) {
        return livesAt(amenity.orgId, amenity.propertyId) && getMembership(amenity.orgId).unitKey == unitKey;
      }

      allow read: if canUse(resource.data);

      match /dailyOccupancy/{date} {
        allow read: if canUse(getData('amenities', amenityId));
      }

      match /unitBookings/{unitKey} {
        allow get: if isManager(getData('amenities', amenityId).orgId)
          || isInUnit(getData('amenities', amenityId), unitKey);
      }
    }

    match /bookings/{bookingId} {
      allow read: if isManager(resource.data.orgId)
        || (isUser(resource.data.userId) && belongsTo(resource.data.orgId));
    }

    // Inspections

    match /inspectionSchedules/{propertyId} {
      allow get: if isManager(getData('properties', propertyId).orgId);
    }

    match /inspections/{inspectionId} {
      allow read: if isManager(resource.data.orgId)
        || (request.auth.uid in resource.data.memberIds && belongsTo(resource.data.orgId));
    }
  }
}
