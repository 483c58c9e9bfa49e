/** The five-tab bar. It floats over the screens, which pad their content with useBottomInset. */
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import Home from 'iconsax-react-nativejs/dist/esm/Home';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Touchable from '../components/Touchable.js';
import { colors, fonts, radii, shadows, sizes, spacing } from '../theme.js';

const ICONS_BY_ROUTE = {
    Home,
    Explore: SearchNormal1,
    Progress: Weight,
    Meet: Profile2User,
    You: Profile,
};
const MAX_LABEL_SCALE = 1.2;

export default function TabBar({ state, navigation, insets }) {
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    function pressTab(route, isFocused) {
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View
            role="tablist"
            aria-label="Main"
            style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}
            onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
        >
            {state.routes.map((route, index) => {
                const Icon = ICONS_BY_ROUTE[route.name];
                const isFocused = index === state.index;
                // The bold magnifier is a filled disc, which no longer reads as search.
                const iconVariant = Icon === SearchNormal1 ? 'Linear' : 'Bold';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        label={route.name}
                        isSelected={isFocused}
                        style={styles.tab}
                        onPress={() => pressTab(route, isFocused)}
                    >
                        <Icon
                            size={sizes.icon}
                            variant={iconVariant}
                            color={isFocused ? colors.text : colors.idleIcon}
                        />
                        <AppText
                            variant="tiny"
                            maxFontSizeMultiplier={MAX_LABEL_SCALE}
                            style={isFocused && styles.focusedLabel}
                        >
                            {route.name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        left: 0,
        flexDirection: 'row',
        paddingHorizontal: spacing.sm,
        borderTopLeftRadius: radii.tabBar,
        borderTopRightRadius: radii.tabBar,
        backgroundColor: colors.background,
        boxShadow: shadows.tabBar,
    },
    tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', gap: 2, paddingTop: spacing.xs },
    focusedLabel: { fontFamily: fonts.semiBold, color: colors.text },
});
