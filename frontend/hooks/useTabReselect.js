/** Calls `onReselect` when the member presses the tab that is already open. */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export default function useTabReselect(onReselect) {
    const navigation = useNavigation();
    const handleTabPress = useEffectEvent(() => {
        if (navigation.isFocused()) onReselect();
    });
    useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
