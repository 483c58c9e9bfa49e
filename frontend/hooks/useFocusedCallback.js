/**
 * Returns `callback` while the screen is focused, and otherwise undefined. In a browser a covered
 * screen has no size, so its list is always at its end and would load every page.
 */
import { useIsFocused } from '@react-navigation/native';

export default function useFocusedCallback(callback) {
    return useIsFocused() ? callback : undefined;
}
