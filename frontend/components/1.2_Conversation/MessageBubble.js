/** A message's quote, attachment and text. Pressing the text opens the message's options. */
import { Pressable, StyleSheet, View } from 'react-native';
import { describeMessage, getSenderName } from '../../../functions/domain/messageText.js';
import { colors, opacities, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import { getBubblePalette } from './bubblePalettes.js';
import PhotoAttachment from './PhotoAttachment.js';
import QuotedMessage from './QuotedMessage.js';
import SharedPostAttachment from './SharedPostAttachment.js';
import ViewOnceAttachment from './ViewOnceAttachment.js';
import VoiceAttachment from './VoiceAttachment.js';

const ATTACHMENTS_BY_KIND = {
    media: PhotoAttachment,
    voice: VoiceAttachment,
    reel_share: SharedPostAttachment,
    story_reply: SharedPostAttachment,
};
/** Text under a picture wraps to the picture's width. */
const WIDTHS_BY_KIND = { media: 208, voice: 232, reel_share: 168, story_reply: 168 };

export default function MessageBubble({
    message,
    quotedMessage,
    conversation,
    onOpenOptions,
    onJump,
}) {
    const { kind, body, senderId, viewOnce, replyToId } = message;
    const palette = getBubblePalette(message, conversation.userId);
    const Attachment = viewOnce ? ViewOnceAttachment : ATTACHMENTS_BY_KIND[kind];
    const width = viewOnce ? undefined : WIDTHS_BY_KIND[kind];

    if (message.deletedAt) {
        return (
            <View style={[styles.bubble, styles.text, styles.unsent]}>
                <AppText variant="secondary">{describeMessage(message, conversation)}</AppText>
            </View>
        );
    }

    return (
        <View style={[styles.bubble, { width, backgroundColor: palette.background }]}>
            {replyToId && (
                <QuotedMessage
                    messageId={replyToId}
                    loadedMessage={quotedMessage}
                    conversation={conversation}
                    palette={palette}
                    onJump={onJump}
                />
            )}
            {Attachment && (
                <Attachment
                    message={message}
                    conversation={conversation}
                    palette={palette}
                    onLongPress={onOpenOptions}
                />
            )}
            {Boolean(body) && (
                <Pressable
                    role="button"
                    aria-label={`${getSenderName(senderId, conversation)}: ${body}`}
                    accessibilityHint="Opens the message's options"
                    style={({ pressed }) => [styles.text, styles.target, pressed && styles.pressed]}
                    onPress={onOpenOptions}
                    onLongPress={onOpenOptions}
                >
                    <AppText variant="chat" color={palette.text} style={styles.body}>
                        {body}
                    </AppText>
                </Pressable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: { flexShrink: 1, maxWidth: '82%', borderRadius: radii.bubble, overflow: 'hidden' },
    text: { paddingVertical: spacing.md, paddingHorizontal: 13 },
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
    pressed: { opacity: opacities.pressed },
    body: { textAlign: 'auto' },
    unsent: { borderWidth: 1, borderColor: colors.outline },
});
