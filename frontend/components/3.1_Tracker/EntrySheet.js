/** Adds a manual entry, or edits one when `initial.value` is not null. Mount it to open it. */
import { formatValue, METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showToast from '../../helper/showToast.js';
import useEntryForm from '../../hooks/health/useEntryForm.js';
import Button from '../Button.js';
import FormSheet from '../FormSheet.js';
import EntryFields from './EntryFields.js';
import HealthBoundary from './HealthBoundary.js';

export default function EntrySheet({ initial, units, today, onClose }) {
    const form = useEntryForm({
        initial,
        units,
        onDeleted: onClose,
        onSaved(entry) {
            onClose();
            showToast(`${METRIC_DISPLAY[entry.metric].label} saved.`);
        },
    });

    function confirmDelete() {
        const syncedValue = initial.syncedValue ?? null;
        runConfirmedAction({
            title: 'Delete this entry?',
            message:
                syncedValue !== null &&
                `The synced ${formatValue(initial.metric, syncedValue, units)} will show again.`,
            confirmLabel: 'Delete',
            action: form.remove,
        });
    }

    return (
        <FormSheet
            title={form.isEditing ? 'Edit entry' : 'Add entry'}
            hasChanges={form.hasChanges}
            discardTitle="Discard what you typed?"
            onClose={onClose}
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
        </FormSheet>
    );
}
