/** The Privacy section of Settings: discovery, private account and blocked users. */
import { useNavigation } from '@react-navigation/native';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import setPrivate from '../../../backend/accounts/setPrivate.js';
import updateSettings from '../../../backend/accounts/updateSettings.js';
import useSession from '../../hooks/useSession.js';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';
import SettingSwitch from './SettingSwitch.js';

const GO_PUBLIC_DIALOG = {
    title: 'Make your account public?',
    message:
        'Any member will be able to see your posts and stories, and everyone who has asked to follow you will be approved.',
    confirmLabel: 'Go public',
};

export default function PrivacySettings() {
    const navigation = useNavigation();
    const { user, profile } = useSession();
    return (
        <>
            <SectionTitle>Privacy</SectionTitle>
            {user.type !== 'gym' && (
                <SettingSwitch
                    icon={Discover}
                    label="Discovery"
                    description="Appear in Nearby, and at your gym when you check in."
                    value={user.discoverable}
                    onSave={(discoverable) => updateSettings({ discoverable })}
                />
            )}
            <SettingSwitch
                icon={Lock1}
                label="Private account"
                description="Only followers you approve can see your posts and stories."
                value={profile.isPrivate}
                turnOffDialog={GO_PUBLIC_DIALOG}
                onSave={setPrivate}
            />
            <LinkRow
                icon={Slash}
                label="Blocked users"
                onPress={() => navigation.navigate('BlockedUsers')}
            />
        </>
    );
}
