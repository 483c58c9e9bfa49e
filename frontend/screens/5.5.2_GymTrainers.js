/** The trainers who link the signed-in gym, each with Remove for a false affiliation. */
import { getTrainersQuery } from '../../backend/gyms/gymQueries.js';
import { removeTrainer } from '../../backend/gyms/trainerActions.js';
import { RELINK_DELAY_DAYS } from '../../functions/domain/trainerSchemas.js';
import GymMemberRow from '../components/4.0_GymPage/GymMemberRow.js';
import { GYM_SECTIONS } from '../components/4.0_GymPage/gymSections.js';
import withGymAccount from '../components/5.5_GymAdmin/withGymAccount.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import runConfirmedAction from '../helper/runConfirmedAction.js';
import usePagedList from '../hooks/usePagedList.js';
import useSession from '../hooks/useSession.js';

function confirmRemoveTrainer(trainer) {
    return runConfirmedAction({
        title: `Remove ${trainer.handle}?`,
        message: `Your gym leaves their profile, and they can't link it again for ${RELINK_DELAY_DAYS} days.`,
        confirmLabel: 'Remove',
        action: () => removeTrainer(trainer.id),
        successMessage: 'Trainer removed.',
    });
}

function renderTrainer({ item: trainer }) {
    const removeButton = (
        <Button
            label="Remove"
            accessibilityLabel={`Remove ${trainer.handle}`}
            variant="neutral"
            size="small"
            onPress={() => confirmRemoveTrainer(trainer)}
        />
    );
    return <GymMemberRow member={trainer} right={removeButton} />;
}

function GymTrainers() {
    const { userId } = useSession();
    const list = usePagedList(getTrainersQuery(userId));
    return (
        <Screen>
            <ScreenHeader title="Trainers" />
            <OfflineBanner />
            <PagedList
                list={list}
                renderItem={renderTrainer}
                emptyState={<EmptyState {...GYM_SECTIONS.trainers.emptyState} />}
            />
        </Screen>
    );
}

export default withGymAccount(GymTrainers);
