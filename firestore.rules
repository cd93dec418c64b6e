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

    // Written only through saveItinerary and deleteItinerary.
    match /itineraries/{itineraryId} {
      allow read: if isUser(resource.data.ownerId);
    }
  }
}
