/** Whether a case or decision exists and is not about `moderator`, who must not see its reports. */
export default function isReviewableBy(record, moderator) {
    return record !== null && record.targetUserId !== moderator.id;
}
