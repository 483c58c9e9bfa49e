/** The sheets over a story. `name` is the open one: options, viewers, caption or null. */
import AppText from '../AppText.js';
import OptionsSheet from '../OptionsSheet.js';
import { createReportOption } from '../report/safetyOptions.js';
import Sheet from '../Sheet.js';
import StoryViewerList from './StoryViewerList.js';

export default function StorySheets({ story, name, onChange }) {
    const closeSheet = () => onChange(null);
    const options = [
        createReportOption({
            title: 'Report story',
            targetType: 'post',
            targetId: story.id,
            member: story.author,
        }),
    ];
    return (
        <>
            <OptionsSheet
                isOpen={name === 'options'}
                title="Story options"
                options={options}
                onClose={closeSheet}
            />
            <Sheet
                isOpen={name === 'viewers'}
                title="Viewers"
                size="tall"
                tallHeight="60%"
                onClose={closeSheet}
            >
                <StoryViewerList storyId={story.id} />
            </Sheet>
            <Sheet isOpen={name === 'caption'} title="Caption" onClose={closeSheet}>
                <AppText selectable>{story.caption}</AppText>
            </Sheet>
        </>
    );
}
