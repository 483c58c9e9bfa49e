/** Adds a manual entry, or edits one when `initial.value` is not null. Mount it to open it. */
import confirmAction from '../../helper/confirmAction.js';
import { formatValue, METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import showToast from '../../helper/showToast.js';
import useEntryForm from '../../hooks/health/useEntryForm.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import EntryFields from './EntryFields.js';
import HealthBoundary from './HealthBoundary.js';

export default function EntrySheet({ initial, units, today, onClose }) {
    const form = useEntryForm({
        initial,
        units,
        onDeleted: onClose,
        onSaved(entry) {
            onClose();
            showToast(`${METRIC_DISPLAY[entry.metric].label} saved`);
        },
    });

    async function confirmClose() {
        const question = {
            title: 'Discard what you typed?',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        };
        if (!form.hasChanges || (await confirmAction(question))) {
            onClose();
        }
    }

    async function confirmDelete() {
        const syncedValue = initial.syncedValue ?? null;
        const isConfirmed = await confirmAction({
            title: 'Delete this entry?',
            message:
                syncedValue !== null &&
                `The synced ${formatValue(initial.metric, syncedValue, units)} will show again.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            form.remove();
        }
    }

    return (
        <Sheet
            isOpen
            title={form.isEditing ? 'Edit entry' : 'Add entry'}
            canSwipeToClose={!form.hasChanges}
            onClose={confirmClose}
            footer={
                <>
                    <Button label="Save" size="large" isLoading={form.isBusy} onPress={form.save} />
                    {form.isEditing && (
                        <Button
                            label="Delete entry"
                            variant="danger"
                            size="large"
                            onPress={confirmDelete}
                        />
                    )}
                </>
            }
        >
            <HealthBoundary>
                <EntryFields form={form} units={units} today={today} />
            </HealthBoundary>
        </Sheet>
    );
}
