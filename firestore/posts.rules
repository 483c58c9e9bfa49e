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
