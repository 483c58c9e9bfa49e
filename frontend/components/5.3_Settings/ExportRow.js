/** The row that exports the member's data, with its progress and any error. */
import { useMutation } from '@tanstack/react-query';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import exportData from '../../../backend/privacy/exportData.js';
import describeError from '../../helper/describeError.js';
import formatQuantity from '../../helper/formatQuantity.js';
import { colors } from '../../theme.js';
import FormError from '../FormError.js';
import LinkRow from '../LinkRow.js';

export default function ExportRow() {
    const [recordCount, setRecordCount] = useState(0);
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => exportData(setRecordCount),
        onSettled: () => setRecordCount(0),
    });
    const progress =
        recordCount > 0
            ? `${formatQuantity(recordCount, 'record')} so far…`
            : 'Collecting your data…';

    return (
        <>
            <LinkRow
                icon={DocumentDownload}
                label="Export my data"
                description={isPending ? progress : 'One file of everything we hold about you.'}
                aria-busy={isPending}
                hasChevron={false}
                right={isPending && <ActivityIndicator aria-hidden color={colors.action} />}
                onPress={isPending ? undefined : () => mutate()}
            />
            <FormError message={error && describeError(error)} />
        </>
    );
}
