/** The bell with the unread badge. It opens the Activity sheet. */
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useState } from 'react';
import getUnreadActivityQuery from '../../../backend/activity/getUnreadActivityQuery.js';
import useLiveList from '../../hooks/useLiveList.js';
import useSession from '../../hooks/useSession.js';
import ActivityList from '../activity/ActivityList.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';

export default function ActivityButton() {
    const { userId } = useSession();
    const { items: unreadTimes } = useLiveList(getUnreadActivityQuery(userId));
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                icon={Notification}
                label="Activity"
                badgeCount={unreadTimes.length}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} title="Activity" size="tall" onClose={() => setIsOpen(false)}>
                <ActivityList newestUnreadAt={unreadTimes[0]} />
            </Sheet>
        </>
    );
}
