/** The bell with the unread badge. It opens the Activity sheet. */
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useState } from 'react';
import getUnreadActivityQuery from '../../../backend/activity/getUnreadActivityQuery.js';
import useLiveQuery from '../../hooks/useLiveQuery.js';
import useSession from '../../hooks/useSession.js';
import ActivityList from '../activity/ActivityList.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';

export default function ActivityButton() {
    const { userId } = useSession();
    const { data: unread } = useLiveQuery(getUnreadActivityQuery(userId));
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                icon={Notification}
                label="Activity"
                badgeCount={unread?.count}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isOpen={isOpen} title="Activity" size="tall" onClose={() => setIsOpen(false)}>
                <ActivityList newestUnreadAt={unread?.newestAt} />
            </Sheet>
        </>
    );
}
