/** Returns a function that closes the stacked screens and opens the Swipe pane. */
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenSwipe() {
    const navigation = useNavigation();
    return useCallback(
        () => navigation.popTo('Tabs', { screen: 'Meet', params: { pane: 'swipe' } }),
        [navigation],
    );
}
