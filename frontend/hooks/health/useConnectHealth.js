/** Connects the health store, and tells the member the outcome and the next step. */
import connectHealth from '../../../backend/health/connectHealth.js';
import { getService } from '../../../backend/services/registry.js';
import confirmAction from '../../helper/confirmAction.js';
import describeConnection from '../../helper/health/describeConnection.js';
import showToast from '../../helper/showToast.js';
import useHealthAction from './useHealthAction.js';

async function offerHealthSettings(source) {
    const isConfirmed = await confirmAction({
        title: `Allow access in ${source.name}`,
        message: `Find Liftfolk under apps in ${source.name} and turn on what it may read. Syncing starts when you come back.`,
        confirmLabel: `Open ${source.name}`,
        cancelLabel: 'Not now',
    });
    if (isConfirmed) {
        await source.openSettings().catch(() => showToast(`${source.name} could not be opened.`));
    }
}

export default function useConnectHealth(previousConnection) {
    const source = getService('healthSource');
    const { mutate, isPending } = useHealthAction(connectHealth);

    function explainUnchangedState(connection) {
        const isAccessMissing = connection === 'denied' || connection === 'empty';
        if (connection !== previousConnection) {
            return;
        }
        // After a refusal the system stops prompting, so only its own settings can grant access.
        if (isAccessMissing && source.openSettings) {
            offerHealthSettings(source);
        } else {
            showToast(describeConnection(connection, source.name).status);
        }
    }

    return {
        ...describeConnection(previousConnection, source.name),
        isConnecting: isPending,
        connect: () => mutate(source, { onSuccess: explainUnchangedState }),
    };
}
