/** Routes that make a post. */
import Create from '../../screens/1.4_Create.js';
import PostDetails from '../../screens/1.5.1_PostDetails.js';
import Editor from '../../screens/1.5_Editor.js';
import TransformationComposer from '../../screens/1.6_TransformationComposer.js';

export default [
    {
        name: 'Create',
        path: 'create',
        component: Create,
        options: { animation: 'slide_from_bottom' },
    },
    // Swiping back would compete with dragging the crop and the trim handles.
    {
        name: 'Editor',
        path: 'drafts/:draftId/edit',
        component: Editor,
        options: { gestureEnabled: false },
    },
    { name: 'PostDetails', path: 'drafts/:draftId/details', component: PostDetails },
    {
        name: 'TransformationComposer',
        path: 'drafts/:draftId/transformation',
        component: TransformationComposer,
    },
];
