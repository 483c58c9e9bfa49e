/** The five tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import DeferredScreen from '../deferred/DeferredScreen.js';
import Home from '../screens/1_Home.js';
import renderScreenLayout from './renderScreenLayout.js';
import TabBar from './TabBar.js';

export const TAB_PATHS = {
    Home: '',
    Explore: 'explore',
    Progress: 'progress/:pane?',
    Meet: 'meet/:pane?',
    You: 'you',
};

const Tab = createBottomTabNavigator();

export default function Tabs() {
    return (
        <Tab.Navigator
            tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="Home" component={Home} />
            <Tab.Screen name="Explore" component={DeferredScreen} />
            <Tab.Screen name="Progress" component={DeferredScreen} />
            <Tab.Screen name="Meet" component={DeferredScreen} />
            <Tab.Screen name="You" component={DeferredScreen} />
        </Tab.Navigator>
    );
}
