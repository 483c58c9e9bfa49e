match /streaks/{userId} {
    allow get: if isOwner(userId);
}
