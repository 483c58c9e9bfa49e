/** The member, each version of the content that was reported, and the reports. */
import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { ScrollView, StyleSheet } from 'react-native';
import formatQuantity from '../../helper/formatQuantity.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import DecisionSummary from '../5.7_ModerationQueue/DecisionSummary.js';
import AppText from '../AppText.js';
import Banner from '../Banner.js';
import Card from '../Card.js';
import MemberRow from '../MemberRow.js';
import SectionTitle from '../SectionTitle.js';
import ReportCard from './ReportCard.js';
import ReportedContent from './ReportedContent.js';

function describeStanding({ member, removalCount }) {
    if (!member) return 'This account has been deleted.';
    if (member.isBanned) return 'This account is banned.';
    return removalCount > 0
        ? `This account has had ${formatQuantity(removalCount, 'removal')}.`
        : null;
}

export default function ReviewContents({ review }) {
    const openMember = useOpenMember();
    const { member, reports, reportCount } = review;
    const standing = describeStanding(review);
    const versions = uniqWith(reports, (first, second) => isEqual(first.content, second.content));

    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {Boolean(review.action) && (
                <Card>
                    <DecisionSummary decision={review} />
                </Card>
            )}
            {member && (
                <MemberRow
                    member={member}
                    onPress={member.isBanned ? undefined : () => openMember(member)}
                />
            )}
            {standing && <Banner variant="warning" message={standing} />}
            {versions.map((report) => (
                <ReportedContent key={report.id} report={report} />
            ))}
            <SectionTitle>{formatQuantity(reportCount, 'report')}</SectionTitle>
            {reports.map((report) => (
                <ReportCard key={report.id} report={report} />
            ))}
            {reports.length < reportCount && (
                <AppText variant="secondary">
                    {reports.length > 0
                        ? `Showing the first ${reports.length}.`
                        : 'These reports have expired.'}
                </AppText>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
