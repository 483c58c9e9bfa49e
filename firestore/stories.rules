// The id is postId_userId. An author reads the viewers of a story through the server.
match /storyViews/{viewId} {
    allow get: if isOwner(viewId.split('_')[1]);
    allow create: if canWriteAs(request.resource.data.userId)
        && isNewDocument(['postId', 'userId'])
        && viewId == request.resource.data.postId + '_' + request.auth.uid
        && getData('posts', request.resource.data.postId).type == 'story'
        && canSeePost(getData('posts', request.resource.data.postId));
}
