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
