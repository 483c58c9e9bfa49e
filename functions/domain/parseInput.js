/** Parses `input` with a schema, or throws its first issue as a UserError. */
import UserError from './UserError.js';

export default function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [{ message, path }] = result.error.issues;
    throw new UserError(message, { code: 'invalid-argument', field: path.join('.') || null });
}
