rules_version = '2';

service cloud.firestore {
    match /databases/{database}/documents {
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

        // ---- Accounts ----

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

        // ---- The outbox ----

        // A queued write is committed with its receipt, so a repeated or overtaken one is denied.
        // A throttled member can still delete, so the throttle does not apply.
        match /writeReceipts/{receiptId} {
            function isValidReceipt(receipt) {
                return isOwner(receipt.userId)
                    && isId(receiptId)
                    && receipt.keys().toSet() == ['v', 'userId', 'sequence', 'expiresAt'].toSet()
                    && receipt.v == 1
                    && receipt.sequence is int
                    && receipt.expiresAt < request.time + duration.value(365, 'd');
            }

            allow get: if isOwner(resource.data.userId);
            allow create: if isValidReceipt(request.resource.data);
            allow update: if isCaller(resource.data.userId)
                && isValidReceipt(request.resource.data)
                && request.resource.data.sequence > resource.data.sequence;
        }

        // ---- Posts ----

        match /posts/{postId} {
            function isValidPost(post) {
                let optionalKeys = 'collaboratorIds' in post ? ['collaboratorIds'] : [];
                return isNewDocument(['authorId', 'type', 'media', 'caption', 'category', 'gymId',
                        'taggedUserIds', 'musicTrackId', 'tappedAt', 'utcOffsetMin', 'state']
                        .concat(optionalKeys))
                    && post.state == 'pending'
                    && post.type in ['photo', 'reel', 'story', 'transformation']
                    && post.media is list && post.media.size() <= 10
                    && isText(post.caption, 2200)
                    && (post.category == null || isId(post.category))
                    && (post.gymId == null || isId(post.gymId))
                    && post.taggedUserIds is list && post.taggedUserIds.size() <= 20
                    && post.get('collaboratorIds', []) is list
                    && post.get('collaboratorIds', []).size() <= 1
                    && (post.musicTrackId == null || isId(post.musicTrackId))
                    && post.tappedAt is int
                    && post.utcOffsetMin is int;
            }

            allow read: if isOwner(resource.data.authorId) || canSeePost(resource.data);
            allow create: if canWriteAs(request.resource.data.authorId)
                && isId(postId)
                && isValidPost(request.resource.data);
            allow delete: if isActive() && (resource == null || isCaller(resource.data.authorId));
        }

        // The id is postId_userId.
        match /likes/{likeId} {
            allow get, delete: if isOwner(likeId.split('_')[1]);
            allow create: if canWriteAs(request.resource.data.userId)
                && isNewDocument(['postId', 'userId'])
                && likeId == request.resource.data.postId + '_' + request.auth.uid
                && canSeePost(getData('posts', request.resource.data.postId));
        }

        match /comments/{commentId} {
            allow get: if isOwner(resource.data.userId);
            allow create: if canWriteAs(request.resource.data.userId)
                && isId(commentId)
                && isNewDocument(['postId', 'userId', 'text'])
                && isText(request.resource.data.text, 500)
                && isId(request.resource.data.postId)
                && canSeePost(getData('posts', request.resource.data.postId));
            allow delete: if isActive() && (resource == null || isCaller(resource.data.userId));
        }

        // The id is postId_userId. An author reads the viewers of a story through the server.
        match /storyViews/{viewId} {
            allow get: if isOwner(viewId.split('_')[1]);
            allow create: if canWriteAs(request.resource.data.userId)
                && isNewDocument(['postId', 'userId'])
                && viewId == request.resource.data.postId + '_' + request.auth.uid
                && getData('posts', request.resource.data.postId).type == 'story'
                && canSeePost(getData('posts', request.resource.data.postId));
        }

        // ---- Follows and Activity ----

        // The id is followerId_targetId. Only the server changes `status`.
        match /follows/{followId} {
            allow get: if isOwner(followId.split('_')[0]) || isOwner(followId.split('_')[1]);
            allow delete: if isOwner(followId.split('_')[0]);
            allow create: if canWriteAs(request.resource.data.followerId)
                && isNewDocument(['followerId', 'targetId', 'status'])
                && request.resource.data.status == 'requested'
                && followId == request.auth.uid + '_' + request.resource.data.targetId
                && !isCaller(request.resource.data.targetId)
                && canSeeProfile(request.resource.data.targetId);
        }

        // A member listens to their unread rows for the badge. The sheet's list comes from the server.
        match /activities/{activityId} {
            allow list: if isOwner(resource.data.userId) && resource.data.isUnread == true;
        }

        // ---- Streaks and Saved ----

        // Only the server writes streaks and challenges.
        match /streaks/{userId} {
            allow get: if isOwner(userId);
        }

        match /challenges/{challengeId} {
            allow read: if isOwner(resource.data.userId);
        }

        match /saveFolders/{folderId} {
            function hasValidName(folder) {
                return isText(folder.name, 40) && folder.name.trim().size() > 0;
            }

            allow read: if isOwner(resource.data.userId);
            allow create: if canWriteAs(request.resource.data.userId)
                && isId(folderId)
                && isNewDocument(['userId', 'name'])
                && hasValidName(request.resource.data);
            allow update: if canWriteAs(resource.data.userId)
                && changesOnly(['name'])
                && hasValidName(request.resource.data);
            allow delete: if isActive() && (resource == null || isCaller(resource.data.userId));
        }

        // The id is postId_userId, so a post is in one folder. Moving it overwrites the document.
        match /savedItems/{saveId} {
            function isValidSave(save) {
                return canWriteAs(save.userId)
                    && isNewDocument(['userId', 'postId', 'folderId'])
                    && isId(save.postId)
                    && isId(save.folderId)
                    && saveId == save.postId + '_' + save.userId
                    && getData('saveFolders', save.folderId).userId == save.userId;
            }

            function canSavePost(post) {
                return post.type != 'story' && canSeePost(post);
            }

            allow get, delete: if isOwner(saveId.split('_')[1]);
            allow create: if isValidSave(request.resource.data)
                && canSavePost(getData('posts', request.resource.data.postId));
            allow update: if isValidSave(request.resource.data);
        }

        // ---- Chat ----

        // A member is in a chat while the server keeps an inbox entry for them.
        // conversations and messageAttachments are server-only.
        function getInboxEntry(conversationId) {
            return getData('inboxEntries', conversationId + '_' + request.auth.uid);
        }

        function isInConversation(conversationId) {
            return isActive() && getInboxEntry(conversationId).conversationId == conversationId;
        }

        match /inboxEntries/{entryId} {
            allow read: if isOwner(resource.data.userId);
        }

        // Reactions, viewedBy, notices and unsending go through the server.
        match /messages/{messageId} {
            function hasCheckedMedia(message, type) {
                let attachment = getData('messageAttachments', messageId);
                return message.media != null
                    && attachment.media == message.media
                    && attachment.type == type
                    && attachment.senderId == message.senderId
                    && attachment.conversationId == message.conversationId;
            }

            function isStoryOf(post, userId) {
                return post.type == 'story' && post.authorId == userId;
            }

            function hasValidContent(message, entry) {
                return (message.kind == 'text' && message.body.trim() != '')
                    || (message.kind == 'story_reply' && message.body.trim() != ''
                        && isStoryOf(getData('posts', message.postId), entry.members[0].id))
                    || message.kind == 'reel_share'
                    || (message.kind == 'voice' && hasCheckedMedia(message, 'voice'))
                    || (message.kind == 'media'
                        && hasCheckedMedia(message, message.viewOnce ? 'viewOnce' : 'photo'));
            }

            function hasValidFields(message) {
                return isNewDocument(['conversationId', 'senderId', 'kind', 'body', 'media', 'postId',
                        'replyToId', 'viewOnce', 'vanish'])
                    && isText(message.body, 2000)
                    && (message.media == null || message.kind in ['media', 'voice'])
                    && (message.kind in ['reel_share', 'story_reply']
                        ? isId(message.postId) : message.postId == null)
                    && (message.replyToId == null || isId(message.replyToId))
                    && message.viewOnce is bool
                    && (!message.viewOnce || (message.kind == 'media' && message.body == ''))
                    && message.vanish is bool;
            }

            // canSeeProfile applies a block or ban before the trigger has removed the entry.
            function canSend(message, entry) {
                return (entry.kind == 'group' ? !message.vanish : canSeeProfile(entry.members[0].id))
                    && (!entry.isTextOnly || message.kind in ['text', 'story_reply'])
                    && hasValidContent(message, entry);
            }

            allow read: if isInConversation(resource.data.conversationId)
                && resource.data.createdAt >= getInboxEntry(resource.data.conversationId).historyStartsAt;
            allow create: if canWriteAs(request.resource.data.senderId)
                && isId(messageId)
                && hasValidFields(request.resource.data)
                && canSend(request.resource.data, getInboxEntry(request.resource.data.conversationId));
        }

        // The id is conversationId_userId. readAt is the createdAt, in ms, of the newest message read.
        match /presences/{presenceId} {
            function isValidPresence(presence) {
                return presence.keys().toSet()
                        == ['v', 'conversationId', 'userId', 'isPresent', 'heartbeatAt', 'readAt'].toSet()
                    && presenceId == presence.conversationId + '_' + presence.userId
                    && presence.v == 1
                    && presence.isPresent is bool
                    && presence.heartbeatAt == request.time
                    && presence.readAt is int
                    && presence.readAt <= request.time.toMillis();
            }

            allow read: if isInConversation(resource.data.conversationId);
            allow create, update: if canWriteAs(request.resource.data.userId)
                && isValidPresence(request.resource.data)
                && isInConversation(request.resource.data.conversationId);
        }

        // ---- Gyms ----

        // Only the server writes these. A gym account edits its own gym through the gyms area.
        // positions, gymRosters, collaborations, checkInTotals and removedAffiliations are server-only.
        match /gyms/{gymId} {
            allow get: if canSeeProfile(gymId);
        }

        match /activeCheckIns/{userId} {
            allow get: if isOwner(userId);
        }

        match /checkIns/{checkInId} {
            allow read: if isOwner(resource.data.userId);
        }

        // ---- Dating ----

        // The owner saves a dating profile through a callable, which checks who uploaded each photo.
        // datingCards and swipes have no rule: only the server reads or writes them.
        match /datingProfiles/{userId} {
            allow get: if isOwner(userId);
        }

        match /matches/{matchId} {
            allow read: if isActive()
                && request.auth.uid in resource.data.userIds
                && resource.data.state == 'active';
        }
    }
}
