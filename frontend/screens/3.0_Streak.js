/** Streak and Challenge: the ring, the streak, today, a calendar and past challenges. */
import { ScrollView, StyleSheet } from 'react-native';
import { getLatestChallenge } from '../../functions/domain/challenges.js';
import AbandonButton from '../components/3.0_Streak/AbandonButton.js';
import ChallengeSection from '../components/3.0_Streak/ChallengeSection.js';
import MonthCard from '../components/3.0_Streak/MonthCard.js';
import PastChallenges from '../components/3.0_Streak/PastChallenges.js';
import StreakSkeleton from '../components/3.0_Streak/StreakSkeleton.js';
import StreakTiles from '../components/3.0_Streak/StreakTiles.js';
import TodaySection from '../components/3.0_Streak/TodaySection.js';
import WeekCard from '../components/3.0_Streak/WeekCard.js';
import OfflineBanner from '../components/OfflineBanner.js';
import QueryState from '../components/QueryState.js';
import useBottomInset from '../hooks/useBottomInset.js';
import useStreak from '../hooks/useStreak.js';
import useToday from '../hooks/useToday.js';
import { spacing } from '../theme.js';

export default function Streak() {
    const { streak, ...query } = useStreak();
    const today = useToday();
    const paddingBottom = useBottomInset();
    if (!streak) return <QueryState query={query} skeleton={<StreakSkeleton />} />;

    const { activeDates } = streak;
    const latest = getLatestChallenge(streak, today);
    const challenge = latest?.state === 'abandoned' ? null : latest;

    return (
        <>
            <OfflineBanner />
            <ScrollView
                showsVerticalScrollIndicator={false}
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                <ChallengeSection challenge={challenge} />
                <StreakTiles streak={streak} today={today} />
                <WeekCard activeDates={activeDates} today={today} />
                <TodaySection today={today} isActive={activeDates.includes(today)} />
                {challenge?.state === 'active' && <AbandonButton challenge={challenge} />}
                <MonthCard activeDates={activeDates} today={today} />
                <PastChallenges
                    activeDates={activeDates}
                    today={today}
                    excludedId={challenge?.id}
                />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
