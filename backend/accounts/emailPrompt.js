/** Whether Home asks the member to confirm their email. Set at sign-up, on this device only. */
import queryClient from '../cache/queryClient.js';
import { getAccountKey, readStoredValue, writeStoredValue } from '../device/accountStorage.js';

const STORAGE_NAME = 'emailPrompt';

export function getEmailPromptQuery(userId) {
    return {
        queryKey: [STORAGE_NAME],
        queryFn: () => readStoredValue(getAccountKey(userId, STORAGE_NAME)),
        networkMode: 'always',
        meta: { persist: false },
    };
}

export async function setEmailPromptVisible(userId, isVisible) {
    await writeStoredValue(getAccountKey(userId, STORAGE_NAME), isVisible);
    queryClient.setQueryData([STORAGE_NAME], isVisible);
}
