/** A member's profile. A blocked, banned and deleted account all look the same: unavailable. */
import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import getProfileQuery from '../../backend/profiles/getProfileQuery.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import MemberActions from '../components/profile/MemberActions.js';
import MemberOptionsButton from '../components/profile/MemberOptionsButton.js';
import OwnActions from '../components/profile/OwnActions.js';
import ProfileBody from '../components/profile/ProfileBody.js';
import ProfileSkeleton from '../components/profile/ProfileSkeleton.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useLiveQuery from '../hooks/useLiveQuery.js';
import useProfilePosts from '../hooks/useProfilePosts.js';
import useSession from '../hooks/useSession.js';

export default function Member({ route }) {
    const { userId } = route.params;
    const isOwn = useSession().userId === userId;
    const profileQuery = useLiveQuery(getProfileQuery(userId));
    const profile = profileQuery.data;
    const isLocked = !isOwn && profile?.isPrivate && profile.followStatus !== 'active';
    const posts = useProfilePosts(userId, { isLocked });

    return (
        <Screen>
            <ScreenHeader
                title={profile?.handle}
                right={profile && !isOwn && <MemberOptionsButton profile={profile} />}
            />
            {profile ? (
                <>
                    <OfflineBanner />
                    <ProfileBody profile={profile} posts={posts}>
                        {isOwn ? <OwnActions /> : <MemberActions profile={profile} />}
                    </ProfileBody>
                </>
            ) : (
                <QueryState query={profileQuery} skeleton={<ProfileSkeleton />}>
                    <EmptyState icon={ProfileRemove} message="This account is unavailable." />
                </QueryState>
            )}
        </Screen>
    );
}
