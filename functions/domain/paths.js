/** In-app paths, used in links, notifications and Activity. */
export function getPostPath(postId) {
    return `/post/${postId}`;
}

export function getMemberPath({ id, type }) {
    return type === 'gym' ? `/gym/${id}` : `/member/${id}`;
}
