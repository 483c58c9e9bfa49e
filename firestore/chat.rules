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
    allow update: if isOwner(resource.data.userId)
        && changesOnly(['isMuted'])
        && request.resource.data.isMuted is bool;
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
