/** The top of a Gym Page: who it is, its actions, training now and the section chips. */
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import { StyleSheet, View } from 'react-native';
import { checkOut } from '../../../backend/gyms/checkInActions.js';
import { isolateText } from '../../helper/joinLabels.js';
import showError from '../../helper/showError.js';
import useOpenCheckIn from '../../hooks/useOpenCheckIn.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import Banner from '../Banner.js';
import ChipRow from '../ChipRow.js';
import { TILE_MARGIN } from '../post/PostGridTile.js';
import CollaborationPrompt from './CollaborationPrompt.js';
import GymActions from './GymActions.js';
import { GYM_SECTIONS } from './gymSections.js';
import GymSummary from './GymSummary.js';
import OwnCheckInCard from './OwnCheckInCard.js';
import TrainingNowCard from './TrainingNowCard.js';

const SECTION_OPTIONS = Object.entries(GYM_SECTIONS).map(([value, { label }]) => ({
    value,
    label,
}));

export default function GymHeader({ page: { gym, trainingNow, sectionName, setSectionName } }) {
    const isGymAccount = useSession().user.type === 'gym';
    const checkIn = useOpenCheckIn();
    const isCheckedInHere = checkIn?.gymId === gym.id;

    return (
        <View style={styles.header}>
            <GymSummary gym={gym} />
            <GymActions gym={gym} isCheckedIn={isCheckedInHere} />
            {isCheckedInHere && <OwnCheckInCard gym={gym} checkIn={checkIn} />}
            {checkIn && !isCheckedInHere && (
                <Banner
                    icon={LocationTick}
                    message={`You're checked in at ${isolateText(checkIn.gymName)}.`}
                    actionLabel="Check out"
                    onAction={() => checkOut().catch(showError)}
                />
            )}
            <TrainingNowCard gymId={gym.id} list={trainingNow} isCheckedIn={isCheckedInHere} />
            <ChipRow
                label="Section"
                options={SECTION_OPTIONS}
                value={sectionName}
                style={styles.sections}
                onChange={setSectionName}
            />
            {sectionName === 'collaborators' && !isGymAccount && <CollaborationPrompt gym={gym} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        gap: spacing.md,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.gutter - TILE_MARGIN,
    },
    sections: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
});
