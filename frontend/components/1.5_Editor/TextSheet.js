/** Takes the words of a text overlay. Closing the sheet keeps what was typed. */
import { useState } from 'react';
import { MAX_TEXT_GRAPHEMES, overlayTextSchema } from '../../../functions/domain/recipeSchemas.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import TextField from '../TextField.js';

export default function TextSheet({ title, initialText = '', onSave, onClose }) {
    const [text, setText] = useState(initialText);
    const { data: validText, error } = overlayTextSchema.safeParse(text);
    const errorMessage = text.trim() ? error?.issues[0].message : undefined;

    function saveAndClose() {
        if (errorMessage) return;
        if (validText) onSave(validText);
        onClose();
    }

    return (
        <Sheet
            isOpen
            title={title}
            canSwipeToClose={!errorMessage}
            footer={
                <Button
                    label="Done"
                    size="large"
                    disabled={Boolean(errorMessage)}
                    onPress={saveAndClose}
                />
            }
            onClose={saveAndClose}
        >
            <TextField
                autoFocus
                multiline
                label="Text"
                placeholder="New PR: 140 kg"
                value={text}
                error={errorMessage}
                maxGraphemes={MAX_TEXT_GRAPHEMES}
                onChangeText={setText}
            />
        </Sheet>
    );
}
