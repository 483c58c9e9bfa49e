/** Notifications: a switch for each kind of push. */
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import MessageText from 'iconsax-react-nativejs/dist/esm/MessageText';
import TagUser from 'iconsax-react-nativejs/dist/esm/TagUser';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import setNotificationEnabled from '../../backend/notifications/setNotificationEnabled.js';
import {
    isNotificationEnabled,
    NOTIFICATION_KIND_LABELS,
} from '../../functions/domain/notificationKinds.js';
import SettingsPage from '../components/5.3_Settings/SettingsPage.js';
import SettingSwitch from '../components/5.3_Settings/SettingSwitch.js';
import PushStatusBanner from '../components/5.8_NotificationSettings/PushStatusBanner.js';
import useSession from '../hooks/useSession.js';

const ROW_PROPS = {
    like: { icon: Heart },
    comment: { icon: MessageText },
    follow: { icon: UserAdd },
    tag: { icon: TagUser },
    message: { icon: Messages2 },
    match: { icon: Lovely },
    gymInvitation: { icon: Buildings2 },
    spotRequest: { icon: Weight, description: 'When someone at your gym needs a spot.' },
    streakReminder: { icon: Flash, description: 'In the evening, if your streak is at risk.' },
};

export default function NotificationSettings() {
    const { user } = useSession();
    return (
        <SettingsPage title="Notifications">
            <PushStatusBanner />
            {Object.entries(NOTIFICATION_KIND_LABELS).map(([kind, label]) => (
                <SettingSwitch
                    key={kind}
                    label={label}
                    value={isNotificationEnabled(user, kind)}
                    onSave={(isEnabled) => setNotificationEnabled(kind, isEnabled)}
                    {...ROW_PROPS[kind]}
                />
            ))}
        </SettingsPage>
    );
}
