/** The Activity sheet's contents. Unread rows are marked as read once they have loaded. */
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import { useEffect, useEffectEvent } from 'react';
import activityQuery from '../../../backend/activity/activityQuery.js';
import markActivityRead from '../../../backend/activity/markActivityRead.js';
import usePagedList from '../../hooks/usePagedList.js';
import useSession from '../../hooks/useSession.js';
import EmptyState from '../EmptyState.js';
import LinkRow from '../LinkRow.js';
import PagedSheetList from '../PagedSheetList.js';
import ActivityRow from './ActivityRow.js';

export default function ActivityList({ newestUnreadAt }) {
    const navigation = useNavigation();
    const { userId, profile } = useSession();
    const list = usePagedList(activityQuery);

    const showUnreadRows = useEffectEvent(async (until) => {
        const { isSuccess } = await list.refetch({ cancelRefetch: false });
        // After a failure the badge stays, and opening the sheet again retries.
        if (isSuccess) await markActivityRead(until).catch(noop);
    });
    useEffect(() => {
        if (newestUnreadAt) showUnreadRows(newestUnreadAt);
    }, [newestUnreadAt]);

    return (
        <>
            {profile?.isPrivate && (
                <LinkRow
                    icon={UserAdd}
                    label="Follow requests"
                    onPress={() => navigation.navigate('Connections', { userId, kind: 'requests' })}
                />
            )}
            <PagedSheetList
                list={list}
                renderItem={({ item }) => <ActivityRow activity={item} />}
                emptyState={
                    <EmptyState
                        icon={Notification}
                        title="No activity yet"
                        message="Likes, comments, tags and new followers show up here."
                        actionLabel="Create a post"
                        onAction={() => navigation.navigate('Create')}
                    />
                }
            />
        </>
    );
}
