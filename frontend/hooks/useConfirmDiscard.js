/** Asks before the screen is left by any route while `hasChanges` is true. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import confirmAction from '../helper/confirmAction.js';

export default function useConfirmDiscard(hasChanges) {
    const navigation = useNavigation();
    usePreventRemove(hasChanges, async ({ data }) => {
        const isConfirmed = await confirmAction({
            title: 'Discard changes?',
            message: "Your changes haven't been saved.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });
}
