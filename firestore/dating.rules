// The owner saves the other fields through a callable, which checks who uploaded each photo.
// datingCards and swipes have no rule: only the server reads or writes them.
match /datingProfiles/{userId} {
    allow get: if isOwner(userId);
    allow update: if isOwner(userId)
        && changesOnly(['matchesSeenUntil'])
        && request.resource.data.matchesSeenUntil is int;
}

match /matches/{matchId} {
    allow read: if isActive()
        && request.auth.uid in resource.data.userIds
        && resource.data.state == 'active';
}
