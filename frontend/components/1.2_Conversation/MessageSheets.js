/** The options of the selected `message`, and the report sheet that they lead to. */
import { useState } from 'react';
import { findParticipant } from '../../../functions/domain/messageText.js';
import { formatMessageTime } from '../../helper/chat/buildMessageRows.js';
import useNow from '../../hooks/useNow.js';
import ReportSheet from '../report/ReportSheet.js';
import Sheet from '../Sheet.js';
import MessageOptions from './MessageOptions.js';

export default function MessageSheets({ conversation, message, onReply, onClose }) {
    const now = useNow();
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
                <Sheet isOpen title={formatMessageTime(message.createdAt, now)} onClose={onClose}>
                    <MessageOptions
                        message={message}
                        conversation={conversation}
                        onReply={() => onReply(message.id)}
                        onReport={startReport}
                        onClose={onClose}
                    />
                </Sheet>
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
