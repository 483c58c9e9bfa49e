/** Parses `input` with a schema, or throws its first issue as a UserError. */
import UserError from './UserError.js';

/** Replaces zod's technical wording where a schema has no message of its own. */
const DEFAULT_MESSAGE = "Some of those details aren't valid. Check them and try again.";

export default function parseInput(schema, input) {
    const result = schema.safeParse(input, { error: () => DEFAULT_MESSAGE });
    if (result.success) return result.data;
    const [{ message, path }] = result.error.issues;
    throw new UserError(message, { code: 'invalid-argument', field: path.join('.') || null });
}
