/** In-app paths, used in links, notifications and Activity. */
export function getPostPath(postId) {
    return `/post/${postId}`;
}

export function getCommentsPath(postId) {
    return `${getPostPath(postId)}?sheet=comments`;
}

export function getStoryPath({ id, authorId }) {
    return `/stories/${authorId}?storyId=${id}`;
}

export function getMemberPath({ id, type }) {
    return type === 'gym' ? `/gym/${id}` : `/member/${id}`;
}
