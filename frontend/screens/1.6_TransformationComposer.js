/** Transformation Composer: a before and an after photo with their dates, and a highlight reel. */
import { useState } from 'react';
import updateDraft from '../../backend/drafts/updateDraft.js';
import { validateTransformation } from '../../backend/drafts/validateDraft.js';
import { MIN_TRANSFORMATION_DATE } from '../../functions/domain/transformations.js';
import { POST_TYPES } from '../components/1.4_Create/postTypeOptions.js';
import withDraft from '../components/1.5_Editor/withDraft.js';
import TransformationMedia from '../components/1.6_TransformationComposer/TransformationMedia.js';
import Button from '../components/Button.js';
import DateField from '../components/DateField.js';
import FormError from '../components/FormError.js';
import FormScreen from '../components/FormScreen.js';
import formatTimeBetween from '../helper/formatTimeBetween.js';
import useToday from '../hooks/useToday.js';

function TransformationComposer({ draft, navigation }) {
    const { beforeDate, afterDate } = draft;
    const today = useToday();
    const [isSubmitted, setIsSubmitted] = useState(false);
    const errors = validateTransformation(draft, today);
    const shownErrors = isSubmitted ? errors : {};
    const hasValidDates = !errors.beforeDate && !errors.afterDate;
    const dateRange = { minimumDate: MIN_TRANSFORMATION_DATE, maximumDate: today };

    function openEditor() {
        setIsSubmitted(true);
        if (Object.keys(errors).length === 0) navigation.navigate('Editor', { draftId: draft.id });
    }

    return (
        <FormScreen title={POST_TYPES.transformation.title}>
            <TransformationMedia draft={draft} />
            <DateField
                {...dateRange}
                label="Before date"
                value={beforeDate}
                error={shownErrors.beforeDate}
                onChange={(date) => updateDraft(draft.id, { beforeDate: date })}
            />
            <DateField
                {...dateRange}
                label="After date"
                value={afterDate}
                error={shownErrors.afterDate}
                hint={
                    hasValidDates
                        ? `${formatTimeBetween(beforeDate, afterDate)} between the photos`
                        : undefined
                }
                onChange={(date) => updateDraft(draft.id, { afterDate: date })}
            />
            <FormError message={shownErrors.photos} />
            <Button label="Next" size="large" onPress={openEditor} />
        </FormScreen>
    );
}

export default withDraft(TransformationComposer);
