/** Returns a function that goes back, or to the stack's first route after a cold deep link. */
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useGoBack() {
    const navigation = useNavigation();
    return useCallback(() => {
        if (navigation.canGoBack()) {
            navigation.goBack();
            return;
        }
        const [firstRouteName] = navigation.getState().routeNames;
        navigation.reset({ index: 0, routes: [{ name: firstRouteName }] });
    }, [navigation]);
}
