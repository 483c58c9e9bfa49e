/** Tours of Create, the Editor and the Transformation Composer. */
import { closeLayer, fillField, pickLongClip, pickPhotos, scrollToEnd } from '../steps.js';

export default function listCreateTours({ trainer }) {
    return [
        {
            name: '1-create-post',
            member: trainer,
            captures: {
                sources: ['/create'],
                type: [pickPhotos('barbell', 'kettlebell', 'plate')],
                filter: ['Post', 'Pump'],
                crop: ['Crop'],
                'add-text': ['Text', 'Add text', fillField('Text', 'New PR: 150 kg')],
                text: ['Done'],
                'text-position': ['Position'],
                music: ['Music'],
                'photo-options': ['Photo options'],
                'remove-photo': ['Remove photo'],
                details: [closeLayer, 'Next'],
                'tag-people': ['Tag people', /^Ana/],
                collaborator: ['Done', 'Collaborator'],
                'details-end': [/^Ironworks/, scrollToEnd],
                drafts: ['Back', 'Back', scrollToEnd],
                'delete-draft': ['Delete draft'],
            },
        },
        {
            name: '1-create-video',
            member: trainer,
            captures: {
                trim: ['/create', pickLongClip, 'Reel'],
                'reel-crop': ['Crop'],
                'too-long': ['Next', 'Publish'],
                story: ['/create', pickPhotos('rings'), 'Story'],
            },
        },
        {
            name: '1-create-transformation',
            member: trainer,
            captures: {
                composer: ['/create', pickPhotos('dumbbell'), 'Transformation'],
                errors: ['Next', scrollToEnd],
                'photo-source': ['Change before photo'],
                'remove-highlight': [
                    closeLayer,
                    'Highlight reel',
                    pickLongClip,
                    'Highlight reel',
                    'Remove highlight reel',
                ],
                complete: [
                    closeLayer,
                    'After photo',
                    pickPhotos('rack'),
                    fillField('Before date', '2025-01-06'),
                    fillField('After date', '2025-07-07'),
                ],
                editor: ['Next'],
            },
        },
    ];
}
