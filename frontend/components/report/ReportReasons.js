/** The report sheet's first step: why this is reported. */
import { StyleSheet, View } from 'react-native';
import { REPORT_REASON_LABELS } from '../../../functions/domain/reportSchemas.js';
import { sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import LinkRow from '../LinkRow.js';

export default function ReportReasons({ onSelect }) {
    return (
        <>
            <AppText variant="secondary">
                {"What's wrong? They won't learn who reported them."}
            </AppText>
            <View style={styles.reasons}>
                {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
                    <LinkRow
                        key={reason}
                        label={label}
                        style={styles.reason}
                        onPress={() => onSelect(reason)}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    reasons: { gap: spacing.sm },
    reason: { minHeight: sizes.field },
});
