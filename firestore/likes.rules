// The id is postId_userId.
match /likes/{likeId} {
    allow get, delete: if isOwner(likeId.split('_')[1]);
    allow create: if canWriteAs(request.resource.data.userId)
        && isNewDocument(['postId', 'userId'])
        && likeId == request.resource.data.postId + '_' + request.auth.uid
        && canSeePost(getData('posts', request.resource.data.postId));
}
