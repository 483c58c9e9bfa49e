/** Tells a form whether a handle is free, without reserving it. */
import * as z from 'zod';
import { handleSchema } from '../domain/accountSchemas.js';
import getHandleRef from './getHandleRef.js';

const schema = z.object({ handle: handleSchema });

async function checkHandle({ handle }, { viewer }) {
    const claim = await getHandleRef(handle).get();
    return { isAvailable: !claim.exists || claim.get('userId') === viewer.id };
}

export default { schema, access: 'registered', handler: checkHandle };
