/** The Account section of Settings: profile, email confirmation, password and notifications. */
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import UserEdit from 'iconsax-react-nativejs/dist/esm/UserEdit';
import { useState } from 'react';
import useSession from '../../hooks/useSession.js';
import ConfirmEmailSheet from '../auth/ConfirmEmailSheet.js';
import LinkRow from '../LinkRow.js';
import RouteLinks from '../RouteLinks.js';
import SectionTitle from '../SectionTitle.js';

const LINKS = [
    { icon: UserEdit, label: 'Edit profile', routeName: 'EditProfile' },
    { icon: Key, label: 'Change password', routeName: 'ChangePassword' },
    { icon: Notification, label: 'Notifications', routeName: 'NotificationSettings' },
];

export default function AccountSettings() {
    const { user } = useSession();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <SectionTitle>Account</SectionTitle>
            {!user.isAddressConfirmed && (
                <LinkRow
                    icon={Sms}
                    label="Confirm your email"
                    description={user.address}
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            <RouteLinks links={LINKS} />
            <ConfirmEmailSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}
