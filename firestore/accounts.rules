match /users/{userId} {
    allow get: if isCaller(userId);
}

match /profiles/{userId} {
    allow get: if isCaller(userId) || canSeeProfile(userId);
}
