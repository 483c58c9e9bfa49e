/** The tagged posts that the signed-in gym has hidden. A post's options show it again. */
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import { hiddenPostsQuery } from '../../backend/gyms/gymQueries.js';
import withGymAccount from '../components/5.5_GymAdmin/withGymAccount.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PostDeck from '../components/post/PostDeck.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import usePagedList from '../hooks/usePagedList.js';

function HiddenPosts() {
    const list = usePagedList(hiddenPostsQuery);
    return (
        <Screen>
            <ScreenHeader title="Hidden posts" />
            <OfflineBanner />
            <PostDeck
                list={list}
                emptyState={
                    <EmptyState
                        icon={EyeSlash}
                        title="Nothing hidden"
                        message="To keep a tagged post off your page, open its options and choose Hide from gym page."
                    />
                }
            />
        </Screen>
    );
}

export default withGymAccount(HiddenPosts);
