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
