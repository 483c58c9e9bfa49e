/** Whether today counts yet, the time left, and the two ways to make it count. */
import { StyleSheet } from 'react-native';
import { formatTimeLeftToday } from '../../helper/streakCalendar.js';
import useNow from '../../hooks/useNow.js';
import useQueuedPost from '../../hooks/useQueuedPost.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import QueuedPostBanner from './QueuedPostBanner.js';
import TodayActions from './TodayActions.js';

export default function TodaySection({ today, isActive }) {
    const timeLeft = formatTimeLeftToday(useNow());
    const queuedPost = useQueuedPost(today);

    if (isActive) {
        return (
            <AppText variant="bodyMedium" color={colors.success} style={styles.status}>
                Today counts. Next day in {timeLeft}.
            </AppText>
        );
    }
    return (
        <>
            <AppText variant="bodyMedium" style={styles.status}>
                Nothing posted yet today. {timeLeft} left.
            </AppText>
            {queuedPost && <QueuedPostBanner entry={queuedPost} />}
            {(!queuedPost || queuedPost.state === 'failed') && <TodayActions />}
        </>
    );
}

const styles = StyleSheet.create({ status: { marginVertical: 6, textAlign: 'center' } });
