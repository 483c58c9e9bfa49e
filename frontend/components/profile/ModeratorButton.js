/** A moderator's way into the Moderation Queue. Renders nothing for anyone else. */
import { useNavigation } from '@react-navigation/native';
import Judge from 'iconsax-react-nativejs/dist/esm/Judge';
import useSession from '../../hooks/useSession.js';
import Button from '../Button.js';

export default function ModeratorButton() {
    const navigation = useNavigation();
    if (useSession().user.type !== 'moderator') return null;
    return (
        <Button
            icon={Judge}
            label="Moderation Queue"
            onPress={() => navigation.navigate('ModerationQueue')}
        />
    );
}
