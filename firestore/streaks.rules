// Only the server writes streaks and challenges.
match /streaks/{userId} {
    allow get: if isOwner(userId);
}

match /challenges/{challengeId} {
    allow read: if isOwner(resource.data.userId);
}
