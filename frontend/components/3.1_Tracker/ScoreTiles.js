/** The calorie balance and recovery score of `date`, or what each is missing. */
import BatteryCharging from 'iconsax-react-nativejs/dist/esm/BatteryCharging';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import getCalorieBalance from '../../../backend/health/getCalorieBalance.js';
import getRecovery from '../../../backend/health/getRecovery.js';
import { describeBalance, describeRecovery } from '../../helper/health/scoreText.js';
import StatTile from '../StatTile.js';
import TileRow from './TileRow.js';

export default function ScoreTiles({ health, date }) {
    return (
        <TileRow>
            <StatTile
                icon={Chart}
                label="Calorie balance"
                {...describeBalance(getCalorieBalance(health.days, date))}
            />
            <StatTile
                icon={BatteryCharging}
                label="Recovery"
                {...describeRecovery(getRecovery(health.days, date))}
            />
        </TileRow>
    );
}
