/** Buttons that add a glass or a bottle to the water shown for `date`. */
import { StyleSheet } from 'react-native';
import addWater from '../../../backend/health/addWater.js';
import { getUnit } from '../../../backend/health/units.js';
import { METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import playHaptic from '../../helper/playHaptic.js';
import useHealthAction from '../../hooks/health/useHealthAction.js';
import Button from '../Button.js';
import TileRow from './TileRow.js';

const AMOUNTS_BY_UNIT = { ml: [250, 500], flOz: [8, 16] };

export default function QuickWaterRow({ health, date }) {
    const { mutate } = useHealthAction(addWater, { onSuccess: playHaptic });
    const { symbol, factor } = getUnit('waterMl', health.units);
    return (
        <TileRow>
            {AMOUNTS_BY_UNIT[health.units.waterMl].map((amount) => (
                <Button
                    key={amount}
                    variant="tinted"
                    icon={METRIC_DISPLAY.waterMl.icon}
                    label={`+${amount} ${symbol}`}
                    accessibilityLabel={`+${amount} ${symbol} water`}
                    style={styles.button}
                    onPress={() => mutate({ date, volumeMl: amount * factor })}
                />
            ))}
        </TileRow>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
});
