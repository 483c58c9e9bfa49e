/** A Daily Wrap card: a title and verdict, or what is missing and buttons to add it. */
import { StyleSheet, View } from 'react-native';
import { METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';

export default function WrapCard({ title, note, missingMetrics, onAdd, children }) {
    const isComplete = missingMetrics.length === 0;
    return (
        <Card style={styles.card}>
            <View style={isComplete && styles.titleRow}>
                <AppText variant="heading" role="heading" aria-level={2}>
                    {title}
                </AppText>
                <AppText
                    variant={isComplete ? 'labelStrong' : 'secondary'}
                    color={isComplete && colors.action}
                >
                    {note}
                </AppText>
            </View>
            {children}
            {!isComplete && (
                <View style={styles.actions}>
                    {missingMetrics.map((metric) => (
                        <Button
                            key={metric}
                            label={`Add ${METRIC_DISPLAY[metric].label.toLowerCase()}`}
                            size="small"
                            onPress={() => onAdd(metric)}
                        />
                    ))}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
