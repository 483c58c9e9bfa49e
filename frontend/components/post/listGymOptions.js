/** The post options of a tagged gym (hide or show) and of a collaborator (leave). */
import { compact } from 'es-toolkit/array';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { leavePost } from '../../../backend/gyms/collaborationActions.js';
import setPostHidden from '../../../backend/gyms/setPostHidden.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';

function toggleHidden({ id, isHiddenByGym }) {
    const message = isHiddenByGym
        ? 'Shown on your page again.'
        : 'Hidden. Find it under Hidden posts in Gym Admin.';
    return setPostHidden(id, !isHiddenByGym).then(() => showToast(message), showError);
}

function confirmLeavePost(post) {
    return runConfirmedAction({
        title: 'Remove your name?',
        message: "The post stays with its author and leaves your page. You can't be added back.",
        confirmLabel: 'Remove',
        action: () => leavePost(post.id),
        successMessage: 'Your name was removed.',
    });
}

export default function listGymOptions(post, userId) {
    return compact([
        post.gymId === userId &&
            post.authorId !== userId && {
                icon: post.isHiddenByGym ? Eye : EyeSlash,
                label: post.isHiddenByGym ? 'Show on gym page' : 'Hide from gym page',
                onPress: () => toggleHidden(post),
            },
        post.collaborator?.id === userId && {
            icon: UserRemove,
            label: 'Remove me as collaborator',
            onPress: () => confirmLeavePost(post),
        },
    ]);
}
