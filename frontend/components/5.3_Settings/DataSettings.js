/** The section of Settings for exporting the member's data and deleting their account. */
import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';
import ExportRow from './ExportRow.js';

export default function DataSettings() {
    const navigation = useNavigation();
    return (
        <>
            <SectionTitle>Your data</SectionTitle>
            <ExportRow />
            <LinkRow
                isDestructive
                hasChevron
                icon={Trash}
                label="Delete account"
                onPress={() => navigation.navigate('DeleteAccount')}
            />
        </>
    );
}
