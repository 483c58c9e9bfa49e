/** One report: its reason, time and details. */
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import { spacing } from '../../theme.js';
import ReasonPill from '../5.7_ModerationQueue/ReasonPill.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

export default function ReportCard({ report }) {
    return (
        <Card>
            <View style={styles.header}>
                <ReasonPill reason={report.reason} />
                <AppText variant="caption">{formatElapsedTime(report.createdAt)}</AppText>
            </View>
            {Boolean(report.details) && <AppText selectable>{report.details}</AppText>}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
