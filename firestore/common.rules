// Anything that no rule allows is denied. Collections without a rule are server-only.

function getData(collectionName, id) {
    return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
}

function hasDocument(collectionName, id) {
    return exists(/databases/$(database)/documents/$(collectionName)/$(id));
}

function isCaller(userId) {
    return request.auth != null && request.auth.uid == userId;
}

// Mirrors functions/domain/isSessionValid.js.
function isSessionValid(user) {
    let claims = request.auth.token;
    let provider = claims.firebase.sign_in_provider;
    return (provider == 'custom' || (provider == 'password' && claims.email == user.address))
        && claims.get('verifiedAtSec', claims.auth_time) >= user.get('minAuthTimeSec', 0);
}

// Reads the server-written status, because an ID token outlives a ban by up to an hour.
function isActive() {
    return request.auth != null
        && getData('users', request.auth.uid).status == 'active'
        && isSessionValid(getData('users', request.auth.uid));
}

function isOwner(userId) {
    return isCaller(userId) && isActive();
}

function isThrottled() {
    return getData('users', request.auth.uid).get('throttledUntil', request.time) > request.time;
}

function canWriteAs(userId) {
    return isOwner(userId) && !isThrottled();
}

// A new document has exactly `keys`, plus the format version and the server's time.
function isNewDocument(keys) {
    let data = request.resource.data;
    return data.keys().toSet() == keys.concat(['v', 'createdAt']).toSet()
        && data.v == 1
        && data.createdAt == request.time;
}

function changesOnly(keys) {
    return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

// An id made on the phone. It has no underscore, so a joined id is unambiguous.
function isId(value) {
    return value is string && value.matches('[A-Za-z0-9-]{1,60}');
}

// Rules cannot count graphemes, so this cap is looser than the server's.
function isText(value, maxGraphemes) {
    return value is string && value.size() <= maxGraphemes * 16;
}

function isBlocked(userId) {
    return hasDocument('blocks', request.auth.uid + '_' + userId)
        || hasDocument('blocks', userId + '_' + request.auth.uid);
}

// canSeeProfile and canSeeContent mirror functions/domain/visibility.js.
function canSeeProfile(userId) {
    return isActive() && getData('profiles', userId).status == 'active' && !isBlocked(userId);
}

function canSeeContent(userId) {
    return canSeeProfile(userId)
        && (isCaller(userId)
            || !getData('profiles', userId).isPrivate
            || getData('follows', request.auth.uid + '_' + userId).status == 'active');
}

function canSeePost(post) {
    return post.state == 'published'
        && (post.type != 'story' || post.expiresAt > request.time)
        && canSeeContent(post.authorId);
}
