/** Opens the picker and passes its assets to `importAssets(assets, pickerOptions)`. */
import { useMutation } from '@tanstack/react-query';
import chooseMedia from '../helper/chooseMedia.js';
import describeError from '../helper/describeError.js';

export default function useMediaImport(importAssets) {
    const { mutate, isPending, variables, error } = useMutation({
        async mutationFn(pickerOptions) {
            const assets = await chooseMedia(pickerOptions);
            return assets.length > 0 ? importAssets(assets, pickerOptions) : null;
        },
    });
    return {
        startImport: mutate,
        pendingOptions: isPending ? variables : null,
        errorMessage: error && describeError(error),
    };
}
