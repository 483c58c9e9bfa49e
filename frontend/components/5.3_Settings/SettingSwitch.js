/** A SwitchRow that saves with `onSave(value)`. It moves at once, and moves back if that fails. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import confirmAction from '../../helper/confirmAction.js';
import showError from '../../helper/showError.js';
import SwitchRow from '../SwitchRow.js';

/** @param turnOffDialog The options of confirmAction, if turning the switch off needs a question. */
export default function SettingSwitch({ label, value, turnOffDialog, onSave, ...rowProps }) {
    const [pendingValue, setPendingValue] = useState(null);
    const saving = useMutation({
        mutationFn: (nextValue) => onSave(nextValue),
        // Mutations that share a scope run in order.
        scope: { id: label },
        onError(error) {
            setPendingValue(null);
            showError(error);
        },
    });
    // The listener can report the saved value after the write resolves.
    if (pendingValue === value && !saving.isPending) setPendingValue(null);

    async function changeValue(nextValue) {
        if (!nextValue && turnOffDialog && !(await confirmAction(turnOffDialog))) return;
        setPendingValue(nextValue);
        saving.mutate(nextValue);
    }

    return (
        <SwitchRow
            label={label}
            value={pendingValue ?? value}
            onChange={changeValue}
            {...rowProps}
        />
    );
}
