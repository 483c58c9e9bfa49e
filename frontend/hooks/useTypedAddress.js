/** Carries the address typed at sign-in to the code screens. A route param would put it in the URL. */
import { create } from 'zustand';

export default create(() => ({ address: '' }));
