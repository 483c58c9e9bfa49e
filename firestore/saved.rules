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
