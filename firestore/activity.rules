// A member listens to their unread rows for the badge. The sheet's list comes from the server.
match /activities/{activityId} {
    allow list: if isOwner(resource.data.userId) && resource.data.isUnread == true;
}
