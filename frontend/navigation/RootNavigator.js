/** The root stack. It starts afresh for each session stage and each account. */
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import SheetHost from '../components/SheetHost.js';
import DeferredScreen from '../deferred/DeferredScreen.js';
import useDeferredComponents from '../deferred/useDeferredComponents.js';
import { colors } from '../theme.js';
import createLinking from './createLinking.js';
import renderScreenLayout from './renderScreenLayout.js';
import routesByStage from './routesByStage.js';
import usePendingLink from './usePendingLink.js';

const THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.background },
};
const DOCUMENT_TITLE = { formatter: () => 'Liftfolk' };

// iOS 26 goes back on a swipe from anywhere, which would take over swipe to reply and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

export default function RootNavigator({ stage, userId }) {
    const routes = routesByStage[stage];
    const getInitialURL = usePendingLink(stage);
    const linking = useMemo(
        () => ({ ...createLinking(routes), getInitialURL }),
        [routes, getInitialURL],
    );
    const MemberListeners = useDeferredComponents().data?.MemberListeners;

    return (
        <NavigationContainer
            key={`${stage}:${userId}`}
            theme={THEME}
            linking={linking}
            documentTitle={DOCUMENT_TITLE}
        >
            <SheetHost>
                <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
                    {routes.map(({ name, component = DeferredScreen, options }) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            options={options}
                        />
                    ))}
                </Stack.Navigator>
                {stage === 'active' && MemberListeners && <MemberListeners />}
            </SheetHost>
        </NavigationContainer>
    );
}
