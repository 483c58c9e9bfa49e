/** The form field `handle`. It checks whether the handle is free while the member types. */
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import getHandleQuery from '../../../backend/accounts/getHandleQuery.js';
import { HANDLE_TAKEN_MESSAGE, handleSchema } from '../../../functions/domain/accountSchemas.js';
import FormField from '../FormField.js';

const CHECK_DELAY_MS = 350;
const FORMAT_HINT = '3 to 24 letters, digits, dots or underscores.';

export default function HandleField({ control, currentHandle }) {
    const { data: handle } = handleSchema.safeParse(useWatch({ control, name: 'handle' }));
    const [debouncedHandle] = useDebounce(handle, CHECK_DELAY_MS);
    const { data: check } = useQuery({
        ...getHandleQuery(handle),
        enabled: Boolean(handle) && handle === debouncedHandle && handle !== currentHandle,
    });
    return (
        <FormField
            control={control}
            name="handle"
            label="Handle"
            hint={check?.isAvailable ? `@${handle} is available.` : FORMAT_HINT}
            {...(check?.isAvailable === false && { error: HANDLE_TAKEN_MESSAGE })}
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}
