rules_version = '2';

// A path with no matching rule is denied, so server-only collections do not appear here.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Validates the wrapper of an owner-written synced document (domain/schemas/sync.ts).
    // The caller validates `record` when `isDeleted` is false.
    function isValidSyncedWrite(userId) {
      let document = request.resource.data;
      return isUser(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId))
        && document.keys().hasOnly(
          ['schemaVersion', 'ownerId', 'revision', 'recentEdits', 'isDeleted', 'record', 'syncedAt'])
        && document.schemaVersion == 1
        && document.ownerId == userId
        && document.revision == (resource == null ? 0 : resource.data.revision) + 1
        && document.recentEdits is list && document.recentEdits.size() <= 10
        && document.isDeleted is bool
        && (document.isDeleted ? document.record == null : document.record is map)
        && document.syncedAt == request.time;
    }

    // The functions create the document and write every other field.
    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && request.resource.data.displayName is string
        && request.resource.data.displayName.size() <= 60;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // Mirrors domain/schemas/vehicle.ts.
    function isValidVehicle(vehicle) {
      return vehicle.keys().hasOnly(['id', 'name', 'registration', 'vehicleClass', 'fuelType',
          'tankLitres', 'extraLitres', 'litresPer100Km', 'isTowing', 'peopleCount'])
        && vehicle.id == 'current'
        && vehicle.name is string && vehicle.name.size() <= 60
        && vehicle.registration is string && vehicle.registration.size() <= 12
        && vehicle.vehicleClass in ['2wd', '4wd', 'caravan']
        && vehicle.fuelType in ['diesel', 'petrol']
        && isNumberBetween(vehicle.tankLitres, 5, 1000)
        && isNumberBetween(vehicle.extraLitres, 0, 1000)
        && isNumberBetween(vehicle.litresPer100Km, 2, 80)
        && vehicle.isTowing is bool
        && vehicle.peopleCount is int && isNumberBetween(vehicle.peopleCount, 1, 30);
    }

    match /users/{userId}/vehicles/{vehicleId} {
      allow read: if isUser(userId);
      allow create, update: if vehicleId == 'current' && isValidSyncedWrite(userId)
        && (request.resource.data.isDeleted || isValidVehicle(request.resource.data.record));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // Rules have no loops, so one pattern checks the joined elements.
    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0 || (value.join(' ') + ' ').matches('([A-Za-z0-9][A-Za-z0-9_-]* )+'));
    }

    function isTimestamp(value) {
      return value is int && value >= 0;
    }

    // Mirrors domain/schemas/checklist.ts. Rules have no loops, so the reader validates each item.
    function isValidChecklist(checklist, checklistId) {
      return checklist.keys().hasOnly(['id', 'itineraryId', 'category', 'title', 'previousTitle',
          'items', 'removedItemIds', 'quantityText', 'createdAt'])
        && checklist.id == checklistId && isId(checklistId)
        && (checklist.itineraryId == null || isId(checklist.itineraryId))
        && checklist.category in ['water', 'fuel', 'comms', 'spares', 'other']
        && isText(checklist.title, 1, 120)
        && (checklist.previousTitle == null || isText(checklist.previousTitle, 1, 120))
        && checklist.items is list && checklist.items.size() <= 200
        && isIdList(checklist.removedItemIds, 200)
        && (checklist.quantityText == null || isText(checklist.quantityText, 1, 500))
        && isTimestamp(checklist.createdAt);
    }

    match /users/{userId}/checklists/{checklistId} {
      allow read: if isUser(userId);
      allow create, update: if isValidSyncedWrite(userId)
        && (request.resource.data.isDeleted
          || isValidChecklist(request.resource.data.record, checklistId));
    }

    // Mirrors domain/schemas/journal.ts.
    function isValidJournalEntry(entry, entryId) {
      return entry.keys().hasOnly(['id', 'itineraryId', 'tripTitle', 'date', 'note', 'km',
          'photoKeys', 'createdAt', 'updatedAt'])
        && entry.id == entryId && isId(entryId)
        && isId(entry.itineraryId)
        && isText(entry.tripTitle, 0, 120)
        && entry.date is string
        && entry.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && isText(entry.note, 0, 20000)
        && (entry.km == null || isNumberBetween(entry.km, 0, 20000))
        && isIdList(entry.photoKeys, 20)
        && isTimestamp(entry.createdAt)
        && isTimestamp(entry.updatedAt);
    }

    match /users/{userId}/journalEntries/{entryId} {
      allow read: if isUser(userId);
      allow create, update: if isValidSyncedWrite(userId)
        && (request.resource.data.isDeleted
          || isValidJournalEntry(request.resource.data.record, entryId));
    }

    // The catalog is public, because Explore and Safety work signed out. Only the server writes it.
    match /catalog/manifest {
      allow get: if true;
    }

    match /snapshotChunks/{chunkId} {
      allow get: if true;
    }

    match /curatedRoutes/{routeId} {
      allow read: if true;
    }

    // Mirrors hasPremium in domain/entitlements/entitlements.ts.
    function hasPremium(user) {
      return user.get('premium', false) == true
        && (user.get('premiumUntil', null) == null || user.premiumUntil > request.time.toMillis());
    }

    match /curatedRouteDetails/{routeId} {
      allow read: if resource.data.premiumPack == null
        || (request.auth != null
          && hasPremium(get(/databases/$(database)/documents/users/$(request.auth.uid)).data));
    }

    // Written only by the functions. The owner lists them to see which trips are shared.
    match /shareTokens/{itineraryId} {
      allow read: if isUser(resource.data.ownerId);
    }

    // Written only through saveItinerary and deleteItinerary.
    match /itineraries/{itineraryId} {
      allow read: if isUser(resource.data.ownerId);
    }
  }
}
