/** Wraps a screen so that it receives the draft that its route's `draftId` names. */
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import useDrafts from '../../hooks/useDrafts.js';
import EmptyState from '../EmptyState.js';
import Screen from '../Screen.js';
import ScreenHeader from '../ScreenHeader.js';

export default function withDraft(DraftScreen) {
    return function DraftRoute({ navigation, route }) {
        const drafts = useDrafts();
        const draft = drafts?.[route.params.draftId];
        if (draft?.type) return <DraftScreen draft={draft} navigation={navigation} route={route} />;

        return (
            <Screen>
                <ScreenHeader title="Draft" />
                {drafts && (
                    <EmptyState
                        icon={Gallery}
                        message="This draft has been published or deleted."
                        actionLabel="Start a new one"
                        onAction={() => navigation.popTo('Create')}
                    />
                )}
            </Screen>
        );
    };
}
