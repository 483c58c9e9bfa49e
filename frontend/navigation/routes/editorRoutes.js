/** Routes that make a post. */
export default [
    { name: 'Create', path: 'create', options: { animation: 'slide_from_bottom' } },
    // Swiping back would compete with dragging the crop and the trim handles.
    { name: 'Editor', path: 'drafts/:draftId/edit', options: { gestureEnabled: false } },
    { name: 'PostDetails', path: 'drafts/:draftId/details' },
    { name: 'TransformationComposer', path: 'drafts/:draftId/transformation' },
];
