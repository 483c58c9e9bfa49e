/** The fields of a new post as the app writes them. `fields` must hold `media` and `tappedAt`. */
export default function buildPendingPost(author, fields) {
    return {
        authorId: author.id,
        type: 'photo',
        caption: '',
        category: null,
        gymId: null,
        taggedUserIds: [],
        musicTrackId: null,
        utcOffsetMin: 0,
        state: 'pending',
        ...fields,
    };
}
