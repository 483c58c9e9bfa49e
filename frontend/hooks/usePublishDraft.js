/** Returns the mutation that queues a draft and then goes Home, where its progress is shown. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import deleteDraft from '../../backend/drafts/deleteDraft.js';
import publishDraft from '../../backend/drafts/publishDraft.js';

export default function usePublishDraft(draft) {
    const navigation = useNavigation();
    return useMutation({
        mutationFn: () => publishDraft(draft),
        onSuccess() {
            navigation.popTo('Tabs', { screen: 'Home', params: { queuedPostId: draft.id } });
            return deleteDraft(draft);
        },
    });
}
