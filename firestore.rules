rules_version = '2';

// Everything that no rule allows is denied, including every delete and all access to signInCodes and rateLimits.
// The rules check keys, ownership, immutability and text lengths (functions/shared/limits.js); zod checks the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getUser() {
      return get(getPath('users', request.auth.uid)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isCallerTeam(teamId) {
      return request.auth != null && teamId != null && teamId == getUser().teamId;
    }

    // A push reads a document in a transaction before it creates it.
    function isMissingDocument() {
      return request.auth != null && resource == null;
    }

    function canReadUnderHorse() {
      return isCaller(resource.data.ownerId) || isCaller(resource.data.horseOwnerId)
        || isCallerTeam(resource.data.teamId);
    }

    // A tombstone has purgedAt.
    function isOwnLiveRecord(record) {
      return isCaller(record.ownerId) && !('purgedAt' in record);
    }

    function isOwnWrite(data) {
      return isCaller(data.ownerId) && exists(getPath('users', request.auth.uid)) && data.syncedAt == request.time;
    }

    // An id becomes part of bucket keys and file names.
    function isCreate(data, fields) {
      let keys = fields.concat(['ownerId', 'receivedAt', 'syncedAt']);
      return isOwnWrite(data) && data.receivedAt == request.time && request.resource.id.matches('^[A-Za-z0-9_-]{1,128}$')
        && data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isEditableCreate(data, fields) {
      return isCreate(data, fields.concat(['createdAt', 'updatedAt', 'fieldVersions'])) && data.fieldVersions is map;
    }

    function isUpdate(data, editableFields) {
      let changes = data.diff(resource.data);
      return isOwnLiveRecord(resource.data) && isOwnWrite(data) && data.fieldVersions is map
        && changes.removedKeys().size() == 0
        && changes.affectedKeys().hasOnly(editableFields.concat(['updatedAt', 'fieldVersions', 'syncedAt']));
    }

    // zod counts code points and size() counts UTF-16 units, so text that holds emoji is measured again by code point.
    function isText(value, maxLength) {
      return value is string && (value.size() <= maxLength || value.replace('(?s).', '_').size() <= maxLength);
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value != '';
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function canWriteUnderHorse(horseId) {
      let horse = get(getPath('horses', horseId)).data;
      return !('purgedAt' in horse) && (isCaller(horse.ownerId) || isCallerTeam(horse.teamId));
    }

    function canCreateUnderHorse(data) {
      let horse = get(getPath('horses', data.horseId)).data;
      return canWriteUnderHorse(data.horseId) && data.horseOwnerId == horse.ownerId && data.teamId == horse.teamId;
    }

    function isUnderOwnVisit(data) {
      let visit = get(getPath('visits', data.visitId)).data;
      return isOwnLiveRecord(visit) && visit.horseId == data.horseId;
    }

    match /users/{userId} {
      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && isRequiredText(request.resource.data.displayName, 80)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName']);
    }

    match /teams/{teamId} {
      allow get: if isCallerTeam(teamId);
    }

    match /teamMembers/{userId} {
      allow read: if isCallerTeam(resource.data.teamId);
    }

    match /teamInvites/{inviteId} {
      allow read: if isCallerTeam(resource.data.teamId)
        || (request.auth != null && resource.data.email == getUser().email);
    }

    match /shares/{shareId} {
      allow read: if isCaller(resource.data.ownerId);
    }

    match /deletionRequests/{userId} {
      allow get: if isCaller(userId);
    }

    match /clients/{clientId} {
      function listFields() {
        return ['name', 'phone', 'email', 'location', 'notes', 'deletedAt'];
      }

      function isValid(client) {
        return isRequiredText(client.name, 80) && isOptionalText(client.phone, 40) && isOptionalText(client.email, 254)
          && isOptionalText(client.location, 200) && isOptionalText(client.notes, 10000);
      }

      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.ownerId);
      allow create: if isEditableCreate(request.resource.data, listFields()) && isValid(request.resource.data);
      allow update: if isUpdate(request.resource.data, listFields()) && isValid(request.resource.data);
    }

    match /conditions/{conditionId} {
      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.ownerId);
      allow create: if isEditableCreate(request.resource.data, ['label', 'deletedAt'])
        && isRequiredText(request.resource.data.label, 60);
      allow update: if isUpdate(request.resource.data, ['label', 'deletedAt'])
        && isRequiredText(request.resource.data.label, 60);
    }

    match /horses/{horseId} {
      function listEditableFields() {
        return [
          'clientId', 'name', 'breed', 'age', 'ageRecordedAt', 'colour', 'shoeingType', 'tags', 'cycleWeeks',
          'lastShodOn', 'handlingNotes', 'clientName', 'yardName', 'archivedAt', 'deletedAt'
        ];
      }

      function isValid(horse) {
        return isRequiredText(horse.name, 60) && isOptionalText(horse.breed, 60) && isOptionalText(horse.colour, 60)
          && isOptionalText(horse.shoeingType, 60) && isOptionalText(horse.handlingNotes, 500)
          && isOptionalText(horse.clientName, 80) && isOptionalText(horse.yardName, 200)
          && horse.tags is list && horse.tags.size() <= 100
          && isOwnLiveRecord(get(getPath('clients', horse.clientId)).data);
      }

      allow get: if isMissingDocument();
      allow read: if isCaller(resource.data.ownerId) || isCallerTeam(resource.data.teamId);
      allow create: if isEditableCreate(request.resource.data, listEditableFields().concat(['teamId', 'sharedWithTeam']))
        && request.resource.data.teamId == null && request.resource.data.sharedWithTeam == false
        && isValid(request.resource.data);
      allow update: if isUpdate(request.resource.data, listEditableFields()) && isValid(request.resource.data);
    }

    match /visits/{visitId} {
      function listImmutableFields() {
        return ['authorId', 'horseId', 'horseOwnerId', 'teamId', 'clientId', 'startedAt', 'utcOffsetMinutes'];
      }

      function listEditableFields() {
        return [
          'horseName', 'authorName', 'endedAt', 'workPerformedOn', 'notes', 'conditionIds', 'conditionLabels', 'tags',
          'workType', 'soundnessBefore', 'soundnessAfter', 'vetAdvised', 'hasMedia', 'deletedAt',
          'lfConditionIds', 'lfShoeType', 'lfDorsalAngleDegrees', 'lfToeLengthMm',
          'rfConditionIds', 'rfShoeType', 'rfDorsalAngleDegrees', 'rfToeLengthMm',
          'lhConditionIds', 'lhShoeType', 'lhDorsalAngleDegrees', 'lhToeLengthMm',
          'rhConditionIds', 'rhShoeType', 'rhDorsalAngleDegrees', 'rhToeLengthMm'
        ];
      }

      function isValid(visit) {
        return isText(visit.notes, 10000) && isText(visit.horseName, 60) && isText(visit.authorName, 80)
          && isOptionalText(visit.lfShoeType, 60) && isOptionalText(visit.rfShoeType, 60)
          && isOptionalText(visit.lhShoeType, 60) && isOptionalText(visit.rhShoeType, 60)
          && visit.tags is list && visit.tags.size() <= 100;
      }

      allow get: if isMissingDocument();
      allow read: if canReadUnderHorse();
      allow create: if isEditableCreate(request.resource.data, listImmutableFields().concat(listEditableFields()))
        && isCaller(request.resource.data.authorId) && request.resource.data.startedAt is int
        && isValid(request.resource.data) && canCreateUnderHorse(request.resource.data);
      allow update: if isUpdate(request.resource.data, listEditableFields())
        && isValid(request.resource.data) && canWriteUnderHorse(resource.data.horseId);
    }

    match /media/{mediaId} {
      function listImmutableFields() {
        return [
          'visitId', 'horseId', 'horseOwnerId', 'teamId', 'kind', 'captureSource', 'contentType', 'sha256', 'byteSize',
          'capturedAt', 'addedLater', 'width', 'height', 'durationMs', 'frameRate', 'hasAudio', 'sourceMediaId',
          'annotationShapes', 'remoteKey', 'thumbnailKey', 'uploadState', 'verifiedAt'
        ];
      }

      function listEditableFields() {
        return ['hoofPosition', 'hoofView', 'deletedAt'];
      }

      // The functions sign URLs with contentType and byteSize, so both are checked here.
      function isValidNewMedia(media) {
        return media.remoteKey == null && media.thumbnailKey == null && media.verifiedAt == null
          && media.uploadState == 'pending' && media.sha256.matches('^[0-9a-f]{64}$')
          && media.contentType in ['image/jpeg', 'video/mp4', 'video/quicktime', 'audio/mp4']
          && media.byteSize is int && media.byteSize > 0 && media.byteSize <= 2147483648;
      }

      allow get: if isMissingDocument();
      allow read: if canReadUnderHorse();
      allow create: if isEditableCreate(request.resource.data, listImmutableFields().concat(listEditableFields()))
        && isValidNewMedia(request.resource.data)
        && canCreateUnderHorse(request.resource.data) && isUnderOwnVisit(request.resource.data);
      allow update: if isUpdate(request.resource.data, listEditableFields())
        && canWriteUnderHorse(resource.data.horseId) && isUnderOwnVisit(resource.data);
    }

    match /transcripts/{mediaId} {
      allow get: if isMissingDocument();
      allow read: if canReadUnderHorse();
      allow update: if isUpdate(request.resource.data, ['editedText', 'edited'])
        && isOptionalText(request.resource.data.editedText, 20000) && request.resource.data.edited is bool
        && canWriteUnderHorse(resource.data.horseId) && isUnderOwnVisit(resource.data);
    }

    match /auditEntries/{entryId} {
      function listFields() {
        return [
          'recordType', 'recordId', 'visitId', 'horseId', 'horseOwnerId', 'teamId',
          'field', 'oldValue', 'newValue', 'at', 'reason', 'authorName'
        ];
      }

      function isPrivateEntry(entry) {
        return entry.recordType in ['clients', 'horses', 'conditions']
          && [entry.visitId, entry.horseId, entry.horseOwnerId, entry.teamId] == [null, null, null, null];
      }

      function isVisitEntry(entry, record) {
        return entry.recordType in ['visits', 'media', 'transcripts']
          && entry.visitId == (entry.recordType == 'visits' ? entry.recordId : record.visitId)
          && entry.horseId == record.horseId && canCreateUnderHorse(entry);
      }

      // getAfter, because an entry can share a transaction with the creation of its record.
      function isValid(entry) {
        let record = getAfter(getPath(entry.recordType, entry.recordId)).data;
        return entry.reason in ['edit', 'conflict'] && isText(entry.field, 60) && isOptionalText(entry.authorName, 80)
          && isOwnLiveRecord(record) && (isPrivateEntry(entry) || isVisitEntry(entry, record));
      }

      allow get: if isMissingDocument();
      allow read: if canReadUnderHorse();
      allow create: if isCreate(request.resource.data, listFields()) && isValid(request.resource.data);
    }
  }
}
