/** Asks before the screen is left by any route while `hasChanges` is true. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import confirmDiscard from '../helper/confirmDiscard.js';

export default function useConfirmDiscard(hasChanges) {
    const navigation = useNavigation();
    usePreventRemove(hasChanges, async ({ data }) => {
        const isConfirmed = await confirmDiscard({
            title: 'Discard changes?',
            message: "Your changes haven't been saved.",
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });
}
