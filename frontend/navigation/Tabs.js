/** The five tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Home from '../screens/1_Home.js';
import Explore from '../screens/2_Explore.js';
import Progress from '../screens/3_Progress.js';
import Meet from '../screens/4_Meet.js';
import You from '../screens/5_You.js';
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
            <Tab.Screen name="Explore" component={Explore} />
            <Tab.Screen name="Progress" component={Progress} />
            <Tab.Screen name="Meet" component={Meet} />
            <Tab.Screen name="You" component={You} />
        </Tab.Navigator>
    );
}
