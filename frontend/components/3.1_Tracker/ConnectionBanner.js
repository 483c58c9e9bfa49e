/** Offers to connect or reconnect the health store. */
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import useConnectHealth from '../../hooks/health/useConnectHealth.js';
import Banner from '../Banner.js';

export default function ConnectionBanner({ connection }) {
    const { status, actionLabel, isConnecting, connect } = useConnectHealth(connection);
    if (connection === 'connected') {
        return null;
    }
    return (
        <Banner
            icon={Health}
            variant={connection === 'off' ? 'info' : 'warning'}
            message={isConnecting ? 'Connecting…' : status}
            actionLabel={isConnecting ? null : actionLabel}
            onAction={connect}
        />
    );
}
