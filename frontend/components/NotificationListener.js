/** Shows a push that arrives while the app is open, unless its subject is already on screen. */
import {
    findFocusedRoute,
    getStateFromPath,
    LinkingContext,
    NavigationContainerRefContext,
    useLinkTo,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useContext, useEffect, useState } from 'react';
import watchNotifications from '../../backend/notifications/watchNotifications.js';
import NotificationToast from './NotificationToast.js';

function findRoute(path, linkingConfig) {
    const state = getStateFromPath(path, linkingConfig);
    return state && findFocusedRoute(state);
}

function isSameRoute(first, second) {
    return first.name === second.name && isEqual({ ...first.params }, { ...second.params });
}

export default function NotificationListener() {
    const navigation = useContext(NavigationContainerRefContext);
    const { config } = useContext(LinkingContext).options;
    const linkTo = useLinkTo();
    const [notification, setNotification] = useState(null);
    const hideNotification = useCallback(() => setNotification(null), []);

    useEffect(
        () =>
            watchNotifications((received) => {
                const route = findRoute(received.path, config);
                const isOnScreen = route && isSameRoute(route, navigation.getCurrentRoute());
                if (!isOnScreen) setNotification(received);
            }),
        [navigation, config],
    );

    function openNotification() {
        hideNotification();
        // A newer server can send a path that this version of the app does not have.
        if (findRoute(notification.path, config)) linkTo(notification.path);
    }

    if (!notification) return null;
    return (
        <NotificationToast
            notification={notification}
            onPress={openNotification}
            onDismiss={hideNotification}
        />
    );
}
