/** Maps `liftfolk://` links and browser URLs to routes. */
import { createURL } from 'expo-linking';

export default function createLinking(routes) {
    const screens = routes
        .filter((route) => route.path !== undefined || route.screens)
        .map((route) => [route.name, route.screens ? { screens: route.screens } : route.path]);
    return {
        prefixes: ['liftfolk://', createURL('/')],
        config: { initialRouteName: routes[0].name, screens: Object.fromEntries(screens) },
    };
}
