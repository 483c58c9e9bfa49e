/** Says why this device gets no pushes. It checks again on return from the phone's settings. */
import { useQuery } from '@tanstack/react-query';
import pushStatusQuery from '../../../backend/notifications/pushStatusQuery.js';
import openSystemSettings from '../../helper/openSystemSettings.js';
import Banner from '../Banner.js';

const BANNER_PROPS = {
    denied: {
        variant: 'warning',
        message: "Notifications are off on this phone. You'll still see badges in the app.",
        actionLabel: 'Turn on',
        onAction: openSystemSettings,
    },
    unconfigured: {
        message: "Notifications are not set up for this app yet. You'll still see badges.",
    },
};

export default function PushStatusBanner() {
    const bannerProps = BANNER_PROPS[useQuery(pushStatusQuery).data];
    return bannerProps ? <Banner {...bannerProps} /> : null;
}
