/** What a profile shows in place of its grid: that it is private, or that the tab has no posts. */
import { useNavigation } from '@react-navigation/native';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import useFollowStatus from '../../hooks/useFollowStatus.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import { getProfileTab } from './profileTabs.js';

export default function ProfileEmptyState({ profile, type, isLocked }) {
    const navigation = useNavigation();
    const { userId } = useSession();
    const isRequested = useFollowStatus(profile) === 'requested';
    const { label, emptyIcon, createPrompt, createLabel } = getProfileTab(type);
    const title = `No ${label.toLowerCase()} yet`;

    if (isLocked) {
        const message = isRequested
            ? "You'll see their posts once they approve your request."
            : 'Follow them to see their posts.';
        return <EmptyState icon={Lock1} title="This account is private" message={message} />;
    }
    if (profile.id !== userId) return <EmptyState icon={emptyIcon} message={`${title}.`} />;
    return (
        <EmptyState
            icon={emptyIcon}
            title={title}
            message={createPrompt}
            actionLabel={createLabel}
            onAction={() => navigation.navigate('Create', { type })}
        />
    );
}
