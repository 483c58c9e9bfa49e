/** The Dating section of Settings. Gym accounts do not have it. */
import { useNavigation } from '@react-navigation/native';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import useDatingProfile from '../../hooks/dating/useDatingProfile.js';
import useSession from '../../hooks/useSession.js';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';

export default function DatingSettings() {
    const navigation = useNavigation();
    const { user } = useSession();
    const { data: datingProfile } = useDatingProfile();
    if (user.type === 'gym') return null;

    const status = datingProfile?.enabled ? 'On' : 'Off';

    return (
        <>
            <SectionTitle>Dating</SectionTitle>
            <LinkRow
                icon={Heart}
                label="Dating Profile"
                value={datingProfile === undefined ? null : status}
                onPress={() => navigation.navigate('DatingProfile')}
            />
        </>
    );
}
