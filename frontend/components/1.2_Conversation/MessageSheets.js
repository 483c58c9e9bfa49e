/** The options of the selected `message`, and the report sheet that they lead to. */
import { useState } from 'react';
import { findParticipant } from '../../../functions/domain/messageText.js';
import ReportSheet from '../report/ReportSheet.js';
import MessageOptionsSheet from './MessageOptionsSheet.js';

export default function MessageSheets({ conversation, message, onReply, onClose }) {
    const [report, setReport] = useState(null);

    function startReport() {
        const { id, senderId } = message;
        const member = findParticipant(senderId, conversation) ?? {
            id: senderId,
            name: 'this member',
        };
        setReport({ targetId: id, member });
    }

    return (
        <>
            {message && (
                <MessageOptionsSheet
                    message={message}
                    conversation={conversation}
                    onReply={() => onReply(message.id)}
                    onReport={startReport}
                    onClose={onClose}
                />
            )}
            {report && (
                <ReportSheet
                    title="Report message"
                    targetType="message"
                    {...report}
                    onClose={() => setReport(null)}
                />
            )}
        </>
    );
}
