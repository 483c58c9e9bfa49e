/** The Health section of Settings: connect, disconnect, and erase what was synced. */
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import disconnectHealth from '../../../backend/health/disconnectHealth.js';
import eraseSyncedEntries from '../../../backend/health/eraseSyncedEntries.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showToast from '../../helper/showToast.js';
import useConnectHealth from '../../hooks/health/useConnectHealth.js';
import useHealth from '../../hooks/health/useHealth.js';
import useHealthAction from '../../hooks/health/useHealthAction.js';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';

export default function HealthSettings() {
    const { connection = 'off', syncedAt = null } = useHealth().data ?? {};
    const { status, actionLabel, isConnecting, connect } = useConnectHealth(connection);
    const erasing = useHealthAction(eraseSyncedEntries, {
        onSuccess: () => showToast('Synced values erased.'),
    });
    const disconnecting = useHealthAction(disconnectHealth);
    const hasSynced = syncedAt !== null;

    function offerErase() {
        runConfirmedAction({
            title: 'Erase synced values?',
            message:
                'Syncing is off. Erasing removes the synced values from Liftfolk. Your manual entries stay, and your health app is not changed.',
            confirmLabel: 'Erase',
            cancelLabel: 'Keep them',
            action: erasing.mutate,
        });
    }

    function disconnect() {
        disconnecting.mutate(undefined, { onSuccess: hasSynced ? offerErase : undefined });
    }

    return (
        <>
            <SectionTitle>Health</SectionTitle>
            {connection !== 'connected' && (
                <LinkRow
                    icon={Health}
                    label={actionLabel}
                    description={status}
                    disabled={isConnecting}
                    onPress={connect}
                />
            )}
            {connection !== 'off' && (
                <LinkRow
                    icon={Health}
                    label="Disconnect health"
                    description={connection === 'connected' ? status : undefined}
                    hasChevron={false}
                    onPress={disconnect}
                />
            )}
            {connection === 'off' && hasSynced && (
                <LinkRow
                    isDestructive
                    icon={Trash}
                    label="Erase synced values"
                    onPress={offerErase}
                />
            )}
        </>
    );
}
