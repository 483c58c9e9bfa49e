/** The report sheet's second step. Unsent details are kept when the sheet closes. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {
    MAX_REPORT_DETAILS_GRAPHEMES,
    REPORT_REASON_LABELS,
} from '../../../functions/domain/reportSchemas.js';
import describeError from '../../helper/describeError.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import LinkRow from '../LinkRow.js';
import TextField from '../TextField.js';

export default function ReportDetailsForm({ targetId, reason, submission, onChangeReason }) {
    const [details, setDetails] = useUnsentText(`report:${targetId}`);
    return (
        <>
            <LinkRow
                icon={Flag}
                label={REPORT_REASON_LABELS[reason]}
                value="Change"
                hasChevron={false}
                onPress={onChangeReason}
            />
            {reason === 'safety' && (
                <Banner
                    variant="warning"
                    message="If someone is in danger right now, call your local emergency number."
                />
            )}
            <TextField
                multiline
                label="Details (optional)"
                value={details}
                maxGraphemes={MAX_REPORT_DETAILS_GRAPHEMES}
                error={submission.error && describeError(submission.error)}
                onChangeText={setDetails}
            />
            <Button
                label="Send report"
                size="large"
                isLoading={submission.isPending}
                onPress={() => submission.mutate(details, { onSuccess: () => setDetails('') })}
            />
        </>
    );
}
