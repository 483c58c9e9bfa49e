/** The row that opens the support page. */
import { useNavigation } from '@react-navigation/native';
import Lifebuoy from 'iconsax-react-nativejs/dist/esm/Lifebuoy';
import LinkRow from '../LinkRow.js';

export default function SupportRow() {
    const navigation = useNavigation();
    return (
        <LinkRow
            icon={Lifebuoy}
            label="Contact support"
            onPress={() => navigation.navigate('Support')}
        />
    );
}
