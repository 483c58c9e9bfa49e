/** One of the member's own check-ins. It opens the gym, unless that was deleted. */
import dayjs from 'dayjs';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import { StyleSheet } from 'react-native';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import { CHECK_IN_DURATION_MS, isCheckInOpen } from '../../../functions/domain/checkIns.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import joinLabels from '../../helper/joinLabels.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import LinkRow from '../LinkRow.js';

function formatDuration({ at, endedAt }) {
    const durationMs = endedAt ? endedAt - at : CHECK_IN_DURATION_MS;
    return `${Math.max(1, Math.round(durationMs / MINUTE_MS))} min`;
}

export default function CheckInHistoryRow({ checkIn, now }) {
    const openMember = useOpenMember();
    const { gymId, gymName, category, at } = checkIn;
    const dateFormat = dayjs(at).isSame(now, 'year') ? 'ddd D MMM, HH:mm' : 'D MMM YYYY, HH:mm';
    return (
        <LinkRow
            icon={LocationTick}
            role="link"
            label={gymName}
            description={joinLabels(dayjs(at).format(dateFormat), CATEGORY_LABELS[category])}
            value={isCheckInOpen(checkIn, now) ? 'Now' : formatDuration(checkIn)}
            disabled={!gymId}
            hasChevron={Boolean(gymId)}
            style={styles.row}
            onPress={() => openMember({ id: gymId, type: 'gym' })}
        />
    );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm } });
