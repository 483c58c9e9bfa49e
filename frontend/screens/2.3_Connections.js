/** A member's followers and the accounts they follow; on one's own private account, requests too. */
import People from 'iconsax-react-nativejs/dist/esm/People';
import { StyleSheet } from 'react-native';
import followRequestsQuery from '../../backend/follows/followRequestsQuery.js';
import getConnectionsQuery from '../../backend/follows/getConnectionsQuery.js';
import getProfileQuery from '../../backend/profiles/getProfileQuery.js';
import ConnectionRow from '../components/2.3_Connections/ConnectionRow.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SegmentedControl from '../components/SegmentedControl.js';
import useLiveQuery from '../hooks/useLiveQuery.js';
import usePagedList from '../hooks/usePagedList.js';
import useSession from '../hooks/useSession.js';
import { spacing } from '../theme.js';

const PUBLIC_TABS = [
    { value: 'followers', label: 'Followers', emptyMessage: 'No followers yet.' },
    { value: 'following', label: 'Following', emptyMessage: 'Not following anyone yet.' },
];
const REQUESTS_TAB = { value: 'requests', label: 'Requests', emptyMessage: 'No requests waiting.' };

export default function Connections({ navigation, route }) {
    const { userId, kind } = route.params;
    const session = useSession();
    const isOwn = session.userId === userId;
    const { data: profile } = useLiveQuery(getProfileQuery(userId));

    const tabs = isOwn && session.profile.isPrivate ? [...PUBLIC_TABS, REQUESTS_TAB] : PUBLIC_TABS;
    const tab = tabs.find(({ value }) => value === kind) ?? tabs[0];
    const list = usePagedList(
        tab === REQUESTS_TAB ? followRequestsQuery : getConnectionsQuery(userId, tab.value),
    );

    return (
        <Screen>
            <ScreenHeader title={profile?.handle} />
            <SegmentedControl
                label="List"
                options={tabs}
                value={tab.value}
                style={styles.tabs}
                onChange={(value) => navigation.setParams({ kind: value })}
            />
            <OfflineBanner />
            <PagedList
                key={tab.value}
                list={list}
                renderItem={({ item }) => (
                    <ConnectionRow member={item} kind={tab.value} isOwnList={isOwn} />
                )}
                emptyState={
                    <EmptyState
                        icon={People}
                        message={tab.emptyMessage}
                        actionLabel={isOwn && tab !== REQUESTS_TAB ? 'Find people' : null}
                        onAction={() => navigation.navigate('Search')}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
