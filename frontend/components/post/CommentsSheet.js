/** The sheet of comments under a focused post. It is open while `post` is set. */
import Sheet from '../Sheet.js';
import CommentComposer from './CommentComposer.js';
import CommentList from './CommentList.js';

export default function CommentsSheet({ post, onClose }) {
    if (!post) return null;
    return (
        <Sheet
            isOpen
            title="Comments"
            size="tall"
            tallHeight="60%"
            hasScrim={false}
            footer={<CommentComposer postId={post.id} />}
            onClose={onClose}
        >
            <CommentList post={post} />
        </Sheet>
    );
}
