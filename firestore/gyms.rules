// Only the server writes these. A gym account edits its own gym through the gyms area.
// positions, collaborations, checkInTotals and removedAffiliations are server-only.
match /gyms/{gymId} {
    allow get: if canSeeProfile(gymId);
}

match /activeCheckIns/{userId} {
    allow get: if isOwner(userId);
}

match /checkIns/{checkInId} {
    allow read: if isOwner(resource.data.userId);
}
