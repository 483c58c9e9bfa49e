/** What moved the recovery score from its starting value. */
import {
    BASE_SCORE,
    BASELINE_DAY_COUNT,
    TARGET_SLEEP_MIN,
} from '../../../backend/health/getRecovery.js';
import { formatValue } from '../../helper/health/metricDisplay.js';
import { describeRecovery } from '../../helper/health/scoreText.js';
import AppText from '../AppText.js';
import RecoveryFactorRow from './RecoveryFactorRow.js';
import WrapCard from './WrapCard.js';

export default function RecoveryCard({ recovery, onAdd }) {
    const { score, sleepMin, sleepPoints, restingHr, baselineHr, heartRatePoints } = recovery;
    return (
        <WrapCard
            title="Recovery"
            note={describeRecovery(recovery).note}
            missingMetrics={recovery.missingMetrics}
            onAdd={onAdd}
        >
            {score !== null && (
                <>
                    <RecoveryFactorRow
                        metric="sleepMin"
                        comparison={`${formatValue('sleepMin', sleepMin)} against ${formatValue('sleepMin', TARGET_SLEEP_MIN)}`}
                        points={sleepPoints}
                    />
                    <RecoveryFactorRow
                        metric="restingHr"
                        comparison={`${formatValue('restingHr', restingHr)} against your usual ${baselineHr}`}
                        points={heartRatePoints}
                    />
                    <AppText variant="caption">
                        Every day starts at {BASE_SCORE}. Your usual is the median of{' '}
                        {BASELINE_DAY_COUNT} days. A training guide, not medical advice.
                    </AppText>
                </>
            )}
        </WrapCard>
    );
}
