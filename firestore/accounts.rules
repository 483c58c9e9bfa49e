// The server creates both documents. Their owner changes only the fields that Settings shows.
// A throttled member can still turn discovery off and go private.
match /users/{userId} {
    function isMutedKindList(kinds) {
        return kinds is list
            && kinds.size() == kinds.toSet().size()
            && kinds.hasOnly(['like', 'comment', 'follow', 'tag', 'message', 'match',
                'gymInvitation', 'spotRequest', 'streakReminder']);
    }

    function hasValidSettings(user) {
        return user.discoverable is bool
            && isMutedKindList(user.get('mutedNotificationKinds', []))
            && user.get('timeZone', 'UTC').matches('[A-Za-z0-9_+/:-]{1,64}');
    }

    // A banned or revoked session reads this document to learn that it has ended.
    allow get: if isCaller(userId);
    allow update: if isOwner(userId)
        && changesOnly(['discoverable', 'mutedNotificationKinds', 'timeZone'])
        && hasValidSettings(request.resource.data)
        && (!isThrottled() || (changesOnly(['discoverable']) && !request.resource.data.discoverable));
}

match /profiles/{userId} {
    allow get: if isCaller(userId) || canSeeProfile(userId);
    allow update: if isOwner(userId)
        && changesOnly(['isPrivate'])
        && request.resource.data.isPrivate is bool
        && (!isThrottled() || request.resource.data.isPrivate);
}
