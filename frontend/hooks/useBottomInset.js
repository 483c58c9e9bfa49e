/** The bottom padding that keeps scrolled content clear of the tab bar and the home indicator. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme.js';

export default function useBottomInset() {
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const insets = useSafeAreaInsets();
    return (tabBarHeight ?? insets.bottom) + spacing.gutter;
}
