/** The About section of Settings. */
import { useNavigation } from '@react-navigation/native';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import SecuritySafe from 'iconsax-react-nativejs/dist/esm/SecuritySafe';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';
import SupportRow from './SupportRow.js';

export default function AboutSettings() {
    const navigation = useNavigation();
    return (
        <>
            <SectionTitle>About</SectionTitle>
            <LinkRow
                icon={Book1}
                label="Community rules"
                onPress={() => navigation.navigate('CommunityRules')}
            />
            <LinkRow
                icon={SecuritySafe}
                label="Privacy policy"
                onPress={() => navigation.navigate('Privacy')}
            />
            <SupportRow />
        </>
    );
}
