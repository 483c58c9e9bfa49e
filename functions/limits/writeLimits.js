/**
 * How many direct writes a member may make to each collection in one clock hour.
 *
 * ownerField       The field that holds the writer's id.
 * updatedFields    The fields that a member can update. A change to any other is the server's.
 * isServerCreated  Whether the server creates the document, so that creating it is not counted.
 */
export default {
    posts: { limit: 120, ownerField: 'authorId' },
    saveFolders: { limit: 120, ownerField: 'userId', updatedFields: ['name'] },
    profiles: { limit: 30, ownerField: 'id', updatedFields: ['isPrivate'], isServerCreated: true },
    users: {
        limit: 600,
        ownerField: 'id',
        updatedFields: ['discoverable', 'mutedNotificationKinds', 'timeZone'],
        isServerCreated: true,
    },
    comments: { limit: 600, ownerField: 'userId' },
    follows: { limit: 600, ownerField: 'followerId' },
    likes: { limit: 3000, ownerField: 'userId' },
    messages: { limit: 3000, ownerField: 'senderId' },
    savedItems: { limit: 3000, ownerField: 'userId', updatedFields: ['createdAt'] },
    storyViews: { limit: 12_000, ownerField: 'userId' },
    presences: { limit: 12_000, ownerField: 'userId', updatedFields: ['heartbeatAt'] },
};
