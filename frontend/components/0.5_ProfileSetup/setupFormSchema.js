/** Validates Profile Setup's flat form, and converts it to the input of createProfile. */
import * as z from 'zod';
import { profileSetupSchema } from '../../../functions/domain/accountSchemas.js';
import { gymSchema } from '../../../functions/domain/gymSchemas.js';

const { handle, name, type, homeGymId } = profileSetupSchema.shape;
// The photo is still a local file, which the server checks after its upload.
const photo = z.any();

const personFormSchema = z.object({ type: type.exclude(['gym']), handle, name, homeGymId, photo });
const gymFormSchema = gymSchema
    .pick({ name: true, address: true, lat: true, lng: true })
    .extend({ type: z.literal('gym'), handle, photo });

export default z
    .discriminatedUnion('type', [personFormSchema, gymFormSchema])
    .transform(({ address, lat, lng, ...profile }) => ({
        ...profile,
        gym: profile.type === 'gym' ? { name: profile.name, address, lat, lng } : null,
    }));
